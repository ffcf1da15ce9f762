import { setupI18n } from '@lingui/core';
import { formatModifiedTime } from '../../../../src/features/projects/card/formatModifiedTime';

const i18n = setupI18n({ locale: 'en-GB', messages: { 'en-GB': {} } });

it.each([
  ['2027-03-01T15:05', 'Just now'],
  ['2027-03-01T14:58', '2 min ago'],
  ['2027-03-01T13:30', '13:30'],
  ['2027-02-28T00:01', 'Yesterday'],
  ['2027-02-27T23:59', '27 Feb'],
  ['2026-03-01T15:00', '1 Mar 2026'],
])('at 15:00 on 1 March 2027, shows %s as "%s"', (time, expectedText) => {
  expect(formatModifiedTime(i18n, Date.parse(time), Date.parse('2027-03-01T15:00'))).toBe(expectedText);
});

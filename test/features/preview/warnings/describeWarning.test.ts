import type { WarningDetail } from '../../../../src/core/simulator';
import { describeWarning } from '../../../../src/features/preview/warnings/describeWarning';
import { i18n } from '../../../support/i18n';

function getWarningText(warning: WarningDetail) {
  return i18n._(describeWarning(warning));
}

it('compares the volume of a fill with the limit', () => {
  expect(getWarningText({ code: 'fillTooLarge', volume: 40_000 })).toBe(
    'This area has 40,000 blocks. The game can fill only 32,768 blocks at once.',
  );
});

it('attributes the depth limit to the preview', () => {
  expect(getWarningText({ code: 'cycle', functionName: 'loop' })).toBe(
    'loop keeps calling itself. The preview stops 16 calls deep.',
  );
});

it('keeps braces in a name as text', () => {
  expect(getWarningText({ code: 'missingObjective', objective: '{name}' })).toBe(
    'The objective {name} has not been added yet.',
  );
});

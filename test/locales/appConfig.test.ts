import path from 'node:path';
import addLocalization from '../../app.config';
import { expo } from '../../app.json';
import germanCatalog from '../../src/generated/locales/de.json';
import { LOCALES } from '../../src/locales/locale';
import { PHOTO_PERMISSION_MESSAGE } from '../../src/locales/permissionMessages';

jest.mock('tsx/cjs', () => ({}));

const { locales } = addLocalization({ config: expo, projectRoot: path.join(__dirname, '../..') });

test('every language has permission texts', () => {
  expect(Object.keys(locales)).toEqual(LOCALES);
});

test('a permission text comes from the catalog of its language', () => {
  const [expectedText] = germanCatalog.messages[PHOTO_PERMISSION_MESSAGE.id];
  expect(locales.de.ios.NSPhotoLibraryUsageDescription).toBe(expectedText);
});

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import addLocalization from '../../app.config';
import { LOCALES } from '../../src/locales/locale';
import { PHOTO_PERMISSION_MESSAGE } from '../../src/locales/permissionMessages';

jest.mock('tsx/cjs', () => ({}));

const projectRoot = mkdtempSync(path.join(tmpdir(), 'app-config-'));

afterAll(() => rmSync(projectRoot, { recursive: true }));

function writeCatalog(locale, messages) {
  const catalogDirectory = path.join(projectRoot, 'src/generated/locales');
  mkdirSync(catalogDirectory, { recursive: true });
  writeFileSync(path.join(catalogDirectory, `${locale}.json`), JSON.stringify({ messages }));
}

test('each language takes its permission text from its catalog', () => {
  for (const locale of LOCALES)
    writeCatalog(locale, { [PHOTO_PERMISSION_MESSAGE.id]: [`Text in ${locale}`] });
  const { locales } = addLocalization({ config: {}, projectRoot });
  expect(LOCALES.map((locale) => locales[locale].ios.NSPhotoLibraryUsageDescription)).toEqual(
    LOCALES.map((locale) => `Text in ${locale}`),
  );
});

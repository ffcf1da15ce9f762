import { findEvaluatedModules } from './support/findEvaluatedModules';
import { createProject, getProjectCard } from './support/projects';
import { expect, openTab, test } from './support/test';

/** For each costly module, text from its source that survives minification. */
const MARKERS_BY_MODULE = {
  three: 'Multiple instances of Three.js',
  jsZip: 'end of central directory',
  blockCatalog: 'waxed_weathered_cut_copper_stairs',
  commandCatalog: 'hollow|outline|keep|destroy',
  labContent: '# time set noon',
};

test('launch evaluates neither three, JSZip, the catalog nor Lab content', async ({ page }) => {
  await createProject(page);
  await page.coverage.startJSCoverage();
  await relaunchApp(page);
  expect(findEvaluatedModules(await page.coverage.stopJSCoverage(), MARKERS_BY_MODULE)).toEqual([]);
});

test('the Learn tab evaluates Lab content', async ({ page }) => {
  await page.coverage.startJSCoverage();
  await page.reload();
  await openTab(page, 'Learn');
  await expect(page.getByRole('heading', { name: 'Learn', exact: true })).toBeVisible();
  expect(findEvaluatedModules(await page.coverage.stopJSCoverage(), MARKERS_BY_MODULE)).toContain(
    'labContent',
  );
});

test('launch reads no file of a pack but its icon', async ({ page }) => {
  await createProject(page);
  await page.addInitScript(recordReadPaths);
  await relaunchApp(page);
  const readPaths = await page.evaluate(() => window.readPaths);
  const packPaths = readPaths.flatMap((path) => path.split('/pack/').slice(1));
  expect(new Set(packPaths)).toEqual(new Set(['pack_icon.png']));
});

async function relaunchApp(page) {
  await page.reload();
  await expect(getProjectCard(page).locator('img').first()).toBeVisible();
}

/** Runs in the page, where files are IndexedDB records keyed by path. */
function recordReadPaths() {
  const { get } = IDBObjectStore.prototype;
  window.readPaths = [];
  IDBObjectStore.prototype.get = function (path) {
    window.readPaths.push(path);
    return get.call(this, path);
  };
}

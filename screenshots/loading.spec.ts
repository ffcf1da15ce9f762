import { createArchive, createManifest, pickArchive } from '../e2e/support/archives';
import { runPanelAction } from '../e2e/support/developerPanel';
import { getLabCard } from '../e2e/support/labs';
import { getProjectCard } from '../e2e/support/projects';
import { createProjects } from './support/projects';
import { expect, tapButton, test } from './support/test';

/** Keeps a write transaction open, so that every later file operation waits forever. */
function stallFileStorage(page) {
  return page.evaluate(async () => {
    const request = indexedDB.open('device-files');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const store = request.result.transaction('files', 'readwrite').objectStore('files');
    const extendTransaction = () => (store.count('').onsuccess = extendTransaction);
    extendTransaction();
  });
}

test('a pack that is slow to open', async ({ page, captureState }) => {
  await createProjects(page, 'Castle', 2);
  await stallFileStorage(page);
  await getProjectCard(page, 'Castle 2').tap();
  await expect(page.getByText('Opening your pack…')).toBeVisible();
  await captureState('editor-loading');
});

test('a Lab that is slow to open', async ({ page, captureState }) => {
  await expect(getLabCard(page, 'Your first function')).toBeVisible();
  await stallFileStorage(page);
  await getLabCard(page, 'Your first function').tap();
  await expect(page.getByText('Opening your pack…')).toBeVisible();
  await captureState('lab-loading');
});

test('an import that is slow to save', async ({ page, captureState }) => {
  const archive = await createArchive('castle.mcpack', { 'manifest.json': createManifest('Castle') });
  await expect(page.getByText('Create your first pack')).toBeVisible();
  await stallFileStorage(page);
  await pickArchive(page, archive);
  await expect(page.getByText('Saving the pack…')).toBeVisible();
  await captureState('import-saving');
});

test('prices that are slow to load', async ({ page, captureState }) => {
  await runPanelAction(page, 'Prices', 'Stall');
  await page.getByRole('tab', { name: 'Icons' }).tap();
  await captureState('icons-loading');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await tapButton(page, 'See Pro');
  await captureState('paywall-loading', page.getByText('Loading prices…'));
});

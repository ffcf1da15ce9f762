import { createArchive, createManifest, exportArchive, pickArchive } from '../e2e/support/archives';
import { getTextArea } from '../e2e/support/code';
import { runPanelAction } from '../e2e/support/developerPanel';
import { runProjectAction } from '../e2e/support/projects';
import { runMenuAction } from '../e2e/support/workspace';
import { createProjects, LONG_NAME } from './support/projects';
import { expect, tapButton, test } from './support/test';

test('a valid pack, exported and imported again', async ({ page, captureState }) => {
  await createProjects(page, 'Castle', 1);
  await runProjectAction(page, 'Castle', 'Export');
  await expect(page.getByRole('group', { name: 'Commands' })).toBeVisible();
  await captureState('export-passed');
  const archive = await exportArchive(page);
  await captureState('export-next-steps');
  await tapButton(page, 'Done');
  await pickArchive(page, archive);
  await expect(page.getByText('Keep both')).toBeVisible();
  await captureState('import-duplicate');
  await runPanelAction(page, 'Disk', 'Full');
  await tapButton(page, 'Import');
  await expect(page.getByText('The pack could not be saved.')).toBeVisible();
  await captureState('import-disk-full');
});

test('faulty archives', async ({ page, captureState }) => {
  await pickArchive(page, { name: 'castle.mcpack', buffer: Buffer.from('not a zip file') });
  await expect(page.getByText('Choose another file')).toBeVisible();
  await captureState('import-failed');
  const addOn = await createArchive('maze.mcaddon', {
    'maze/manifest.json': createManifest(LONG_NAME),
    'maze/functions/main.mcfunction': 'give @p torche\ntp @x',
    'traps/manifest.json': createManifest('Traps'),
    'art/manifest.json': createManifest('Maze Textures', 'resources'),
  });
  await pickArchive(page, addOn, 'Choose another file');
  await page.getByRole('radio', { name: LONG_NAME }).tap();
  await captureState('import-several-packs');
  await tapButton(page, 'Import');
  await expect(getTextArea(page)).toBeVisible();
  await runMenuAction(page, 'Export');
  await captureState('export-failed-checks', page.getByRole('group', { name: 'Pack icon' }));
});

test('a file that is slow to read', async ({ page, captureState }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await pickArchive(page, { name: 'castle.mcpack', buffer: Buffer.from('never read') });
  await captureState('import-loading');
});

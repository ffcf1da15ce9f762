import { createManifest } from '../e2e/support/archives';
import { runFileAction, runMenuAction, submitPrompt } from '../e2e/support/workspace';
import { importSamplePack } from './support/samplePack';
import { expect, tapButton, test } from './support/test';

test('the menu and the reference sheets', async ({ page, captureState }) => {
  await importSamplePack(page);
  await tapButton(page, 'More');
  await captureState('editor-menu');
  await tapButton(page.getByRole('dialog'), 'Snippets');
  await expect(page.getByRole('dialog', { name: 'Snippets' })).toBeVisible();
  await captureState('editor-snippets');
  await page.getByRole('textbox', { name: 'Search' }).fill('zzz');
  await captureState('editor-snippets-empty');
  await tapButton(page, 'Close');
  await tapButton(page, 'Commands');
  await captureState('editor-commands');
  await page.getByRole('textbox', { name: 'Search' }).fill('fill');
  await page.getByRole('button', { name: /^fill/ }).tap();
  await captureState('editor-command-help');
  await tapButton(page, 'Close');
  await runMenuAction(page, 'Text size');
  await captureState('editor-text-size');
});

test('searching the pack', async ({ page, captureState }) => {
  await importSamplePack(page);
  await runMenuAction(page, 'Find in pack');
  await page.getByRole('textbox', { name: 'Find' }).fill('zzz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureState('editor-search-empty');
  await page.getByRole('textbox', { name: 'Find' }).fill('brick');
  await expect(page.getByText('3 matches')).toBeVisible();
  await captureState('editor-search');
  await tapButton(page, 'Close');
  await runMenuAction(page, 'Find uses');
  await captureState('editor-symbols');
  await page.getByRole('button', { name: /^coins/ }).tap();
  await captureState('editor-references');
  await tapButton(page, 'Close');
  await runMenuAction(page, 'Problems');
  await captureState('editor-problems-empty');
  await tapButton(page, 'Close');
  await runMenuAction(page, 'Quick open');
  await captureState('editor-quick-open');
});

test('managing files', async ({ page, captureState }) => {
  await importSamplePack(page);
  await tapButton(page, 'Files');
  await captureState('editor-files');
  await tapButton(page, 'Options for main');
  await captureState('editor-file-menu');
  await tapButton(page, 'Move');
  await expect(page.getByRole('dialog', { name: 'Move to folder' })).toBeVisible();
  await captureState('editor-file-move');
  await tapButton(page, 'Close');
  await runFileAction(page, 'main', 'Rename');
  await submitPrompt(page, 'tower/roof');
  await captureState('editor-file-name-taken');
});

test('a pack in the old syntax', async ({ page, captureState }) => {
  await importSamplePack(page, {
    'manifest.json': createManifest('Old Castle').replace('[1,21,0]', '[1,17,0]'),
    'functions/main.mcfunction': 'execute @a ~ ~ ~ setblock ~ ~ ~ wool 14\ngive @p torche\ntp @x 0 0 0',
  });
  await page.getByRole('button', { name: /problems$/ }).tap();
  await captureState('editor-problems');
  await tapButton(page, 'Close');
  await runMenuAction(page, 'Update pack');
  await captureState('editor-update-pack');
});

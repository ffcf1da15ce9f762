import { getTextArea, typeCode } from '../e2e/support/code';
import { runPanelAction } from '../e2e/support/developerPanel';
import { createProject } from '../e2e/support/projects';
import { openFile, runFileAction, runMenuAction } from '../e2e/support/workspace';
import { importSamplePack } from './support/samplePack';
import { expect, tapButton, test } from './support/test';

test('writing a function', async ({ page, captureState }) => {
  await importSamplePack(page);
  await captureState('editor-code');
  await typeCode(page, 'give @p torc');
  await expect(page.getByRole('menu', { name: 'Suggestions' })).toBeVisible();
  await captureState('editor-completion');
  await page.keyboard.type('he 16');
  await expect(page.getByRole('group', { name: 'Problem' })).toBeVisible();
  await captureState('editor-problem');
  await typeCode(page, '\nsay §6Win');
  await page.getByRole('switch', { name: 'Text colours' }).tap();
  await captureState('editor-text-colors');
  await getTextArea(page).press('Control+f');
  await page.getByRole('textbox', { name: 'Find', exact: true }).fill('tower');
  await page.getByRole('switch', { name: 'Replace' }).tap();
  await captureState('editor-find');
  await tapButton(page, 'Close');
  await openFile(page, 'tower/walls');
  await runMenuAction(page, 'Split view');
  await expect(getTextArea(page, 1)).toBeVisible();
  await captureState('editor-split');
});

test('an editor with nothing to edit', async ({ page, captureState }) => {
  await createProject(page);
  await expect(getTextArea(page)).toBeVisible();
  await captureState('editor-empty');
  await runFileAction(page, 'main', 'Delete');
  await captureState('editor-no-file');
});

test('an editor that cannot save', async ({ page, captureState }) => {
  await createProject(page, 'Castle', { isInCloud: true });
  await runPanelAction(page, 'Disk', 'Full');
  await typeCode(page, '# Gate');
  await expect(page.getByText('Couldn’t save', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await captureState('editor-save-failed');
  await runPanelAction(page, 'Disk', 'Working');
  await getTextArea(page).press('Control+s');
  await runPanelAction(page, 'Cloud drive', 'Unavailable');
  // The app checks the drive whenever it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('you can read this pack but not change it')).toBeVisible();
  await captureState('editor-read-only');
});

import { expectCode, getTextArea, setCode, typeCode } from './support/code';
import { runPanelAction } from './support/developerPanel';
import { createProject, getProjectCard } from './support/projects';
import { expect, tapButton, test } from './support/test';
import { createFunction, getFileTab, runFileAction, runMenuAction, submitPrompt } from './support/workspace';

test.beforeEach(({ page }) => createProject(page));

async function relaunchIntoEditor(page) {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.reload();
  await getProjectCard(page).tap();
}

test('renaming a function updates its calls', async ({ page }) => {
  await setCode(page, 'function roof');
  await createFunction(page, 'roof');
  await runFileAction(page, 'roof', 'Rename');
  await submitPrompt(page, 'house/top');
  await getFileTab(page, 'main').tap();
  await expectCode(page, 'function house/top');
});

test('undoing a rename keeps the tab open', async ({ page }) => {
  await runFileAction(page, 'main', 'Rename');
  await submitPrompt(page, 'start');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Undo');
  await expect(getFileTab(page, 'main')).toBeChecked();
});

test('refuses a name that differs only in letter case', async ({ page }) => {
  await tapButton(page, 'New function');
  await submitPrompt(page, 'MAIN');
  await expect(page.getByRole('alert')).toContainText('capital letters');
});

test('undo reopens a deleted function', async ({ page }) => {
  await setCode(page, 'say kept');
  await runFileAction(page, 'main', 'Delete');
  await expect(page.getByText('No file is open')).toBeVisible();
  await tapButton(page, 'Undo');
  await expectCode(page, 'say kept');
});

test('restores both panes after a relaunch', async ({ page }) => {
  await createFunction(page, 'roof');
  await runMenuAction(page, 'Split view');
  await setCode(page, 'say first', 0);
  await setCode(page, 'say second', 1);
  await relaunchIntoEditor(page);
  await expectCode(page, 'say first', 0);
  await expectCode(page, 'say second', 1);
});

test('stops the divider at a quarter', async ({ page }) => {
  await runMenuAction(page, 'Split view');
  const divider = page.getByRole('slider', { name: 'Divider between files' });
  await divider.hover();
  await page.mouse.down();
  await page.mouse.move(200, 0, { steps: 30 });
  await page.mouse.up();
  await expect(divider).toHaveAttribute('aria-valuenow', '25');
});

test('moves the divider to the next quarter on a tap', async ({ page }) => {
  await runMenuAction(page, 'Split view');
  const divider = page.getByRole('slider', { name: 'Divider between files' });
  await divider.tap();
  await expect(divider).toHaveAttribute('aria-valuenow', '75');
});

test('replaces text in every file of the pack', async ({ page }) => {
  await setCode(page, 'say stone');
  await createFunction(page, 'roof');
  await setCode(page, 'say Stone roof');
  await runMenuAction(page, 'Find in pack');
  await page.getByRole('textbox', { name: 'Find' }).fill('stone');
  await page.getByRole('textbox', { name: 'Replace with' }).fill('gold');
  await tapButton(page, 'Replace all');
  await expectCode(page, 'say gold roof');
  await getFileTab(page, 'main').tap();
  await expectCode(page, 'say gold');
});

test('opens the file of a listed problem', async ({ page }) => {
  await setCode(page, 'give @p torche');
  await createFunction(page, 'roof');
  await tapButton(page, '1 problem');
  await page.getByRole('dialog').getByRole('button', { name: 'torche' }).tap();
  await expect(getFileTab(page, 'main')).toBeChecked();
});

test('renames a tag everywhere', async ({ page }) => {
  await setCode(page, 'kill @e[tag=red]\ntag @s add red');
  await runMenuAction(page, 'Find uses');
  await tapButton(page, 'Rename');
  await submitPrompt(page, 'blue');
  await expectCode(page, 'kill @e[tag=blue]\ntag @s add blue');
});

test('saves on retry after a failed write', async ({ page }) => {
  await runPanelAction(page, 'Disk', 'Full');
  await setCode(page, 'say kept');
  await expect(page.getByText('Couldn’t save', { exact: true })).toBeVisible();
  await runPanelAction(page, 'Disk', 'Working');
  await tapButton(page, 'Try again');
  await relaunchIntoEditor(page);
  await expectCode(page, 'say kept');
});

test('keeps text typed just before its tab closes', async ({ page }) => {
  await typeCode(page, '# kept');
  await tapButton(page, 'Close main');
  await relaunchIntoEditor(page);
  await expectCode(page, '# kept');
});

test('closes the tab with its shortcut', async ({ page }) => {
  await getTextArea(page).press('Control+w');
  await expect(page.getByText('No file is open')).toBeVisible();
});

import { expect, isTablet, tapButton } from './test';

/** Taps an item of the editor's More menu. */
export async function runMenuAction(page, label) {
  await tapButton(page, 'More');
  const menu = page.getByRole('dialog', { name: 'More' });
  await menu.getByText(label, { exact: true }).tap();
  await expect(menu).toBeHidden();
}

/** Returns the file tree, after opening its drawer on a phone. */
export async function openFileTree(page) {
  if (!isTablet(page)) await tapButton(page, 'Files');
  return page.getByRole('navigation', { name: 'Files' });
}

/** Runs an action on the active file, or on the directory that was tapped last. */
export async function runFileAction(page, name, actionTitle) {
  await tapButton(await openFileTree(page), `Options for ${name}`);
  await tapButton(page.getByRole('dialog'), actionTitle);
}

export async function submitPrompt(page, text) {
  const input = page.getByRole('textbox', { name: 'Name', exact: true });
  await input.fill(text);
  await input.press('Enter');
}

/** Creates a function, which opens in a new tab. */
export async function createFunction(page, functionName) {
  await page.getByRole('button', { name: 'New function' }).first().tap();
  await submitPrompt(page, functionName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openFile(page, name) {
  await runMenuAction(page, 'Quick open');
  await page.getByRole('textbox', { name: 'Search' }).fill(name);
  await tapButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function getFileTab(page, name) {
  return page.getByRole('toolbar', { name: 'Open files' }).getByRole('radio', { name, exact: true });
}

import { getEditorPage } from './code';
import { expect, openTab, tapButton } from './test';

export function getLabCard(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function openLab(page, title) {
  await openTab(page, 'Learn');
  await getLabCard(page, title).tap();
  await expect(getTargetLines(page).first()).toBeVisible();
}

/** The tinted lines of the current step. */
export function getTargetLines(page) {
  return getEditorPage(page).locator('.cm-line.cm-targetLine');
}

/** Types at the end of the step's last line. */
export async function typeAnswer(page, text) {
  await getTargetLines(page).last().tap();
  await page.keyboard.press('End');
  await page.keyboard.type(text);
}

export async function passStepWithFix(page) {
  await tapButton(page, 'Fix for me');
  await expect(page.getByRole('group', { name: 'Added: ' }).first()).toBeVisible();
  await tapButton(page, 'Check');
  await expect(page.getByText('That works!')).toBeVisible();
}

import { expect, tapButton } from './test';
import { runMenuAction } from './workspace';

/** Opens a builder from the editor. The first match is the gallery's card, which precedes the saved runs. */
export async function openBuilder(page, title) {
  await runMenuAction(page, 'Builders');
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .tap();
  await expect(page.getByRole('button', { name: 'Add to pack' })).toBeVisible();
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Saves the open builder, and ends in Preview. */
export async function saveBuild(page, buttonLabel = 'Add to pack') {
  await tapButton(page, buttonLabel);
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
}

import { expect, tapButton } from './test';

/** Creates a pack from the Projects screen, and ends in its editor. */
export async function createProject(page, name = 'Castle', { isInCloud = false } = {}) {
  await tapButton(page, 'New pack');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  if (isInCloud) {
    await page.getByRole('radio', { name: 'Cloud drive' }).tap();
    await expect(page.getByRole('radio', { name: 'Cloud drive' })).toBeChecked();
  }
  await tapButton(page, 'Create');
  await expect(page.getByRole('heading', { name: 'New pack' })).toBeHidden();
}

export function getProjectCard(page, name = 'Castle') {
  return page.getByRole('button', { name: `${name}, ` });
}

export async function runProjectAction(page, name, actionTitle) {
  await tapButton(page, `More for ${name}`);
  await tapButton(page.getByRole('dialog', { name, exact: true }), actionTitle);
}

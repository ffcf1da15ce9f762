import { getField, openBuilder, saveBuild } from './support/builders';
import { getTextArea } from './support/code';
import { createProject } from './support/projects';
import { grantPro } from './support/purchases';
import { expect, tapButton, test } from './support/test';
import { runMenuAction } from './support/workspace';

test.beforeEach(async ({ page }) => {
  await grantPro(page);
  await createProject(page);
});

async function appendHouseToMain(page) {
  await openBuilder(page, 'House');
  await page.getByRole('radio', { name: 'Existing' }).tap();
  await saveBuild(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
}

test('acceptance 10: a house of 10 floors is generated and shown with its roof', async ({ page }) => {
  await openBuilder(page, 'House');
  await getField(page, 'Floors').fill('10');
  await saveBuild(page);
  // One layer of foundation, 10 floors of 5 layers, and a gable roof of 6.
  await expect(page.getByText('11 × 57 × 15')).toBeVisible();
});

test('explains at the ground level that a house passes the build limit', async ({ page }) => {
  await openBuilder(page, 'House');
  await getField(page, 'Ground level (Y)').fill('200');
  await getField(page, 'Floors').fill('32');
  await expect(page.getByRole('alert')).toContainText('a ground level of 154 or lower');
});

test('reopens a saved run with its values', async ({ page }) => {
  await openBuilder(page, 'House');
  await page.getByRole('radio', { name: 'Tower' }).tap();
  await saveBuild(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'House castle/house');
  await getField(page, 'Floors').fill('2');
  await saveBuild(page, 'Save changes');
  await expect(page.getByText('9 × 14 × 9')).toBeVisible();
});

test('asks before replacing commands that were edited by hand', async ({ page }) => {
  await appendHouseToMain(page);
  await getTextArea(page).getByText('# Clear the space').tap();
  await page.keyboard.type('!');
  await runMenuAction(page, 'Builders');
  await tapButton(page, 'House main');
  await tapButton(page, 'Save changes');
  await expect(page.getByRole('dialog', { name: 'Replace your edits?' })).toBeVisible();
});

test('takes the region of a demolition from a build', async ({ page }) => {
  await appendHouseToMain(page);
  await openBuilder(page, 'Demolition');
  await tapButton(page, 'Use a build from this pack');
  await tapButton(page.getByRole('dialog'), 'main');
  await expect(getField(page, 'To Z')).toHaveValue('6');
});

test('previews a staged house as finished', async ({ page }) => {
  await openBuilder(page, 'House');
  await getField(page, 'Width').fill('64');
  await saveBuild(page);
  await expect(page.getByText('64 × 19 × 15')).toBeVisible();
});

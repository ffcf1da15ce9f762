import { getField, openBuilder, saveBuild } from './support/builders';
import { createProject } from './support/projects';
import { grantPro } from './support/purchases';
import { expect, tapButton, test } from './support/test';
import { dragFinger } from './support/touch';

test.beforeEach(async ({ page }) => {
  await grantPro(page);
  await createProject(page);
  await openBuilder(page, 'Chest');
});

function getSlot(page, slotNumber) {
  return page.getByRole('radio', { name: `Slot ${slotNumber}:` });
}

async function addItem(page, slotNumber, itemName) {
  await getSlot(page, slotNumber).tap();
  await getField(page, 'Search').fill(itemName);
  await tapButton(page.getByRole('dialog'), itemName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 11: 20 ender pearls are capped at 16, with a notice', async ({ page }) => {
  await addItem(page, 1, 'Ender pearl');
  await getField(page, 'Count').fill('20');
  await expect(getField(page, 'Count')).toHaveValue('16');
  await expect(page.getByText('A slot holds only 16 of this item.')).toBeVisible();
});

test('moves an item that is held and dragged', async ({ page }) => {
  await addItem(page, 1, 'Apple');
  const itemImages = page.getByRole('radiogroup', { name: 'Chest' }).locator('img');
  await dragFinger(getSlot(page, 1), getSlot(page, 14), () => expect(itemImages).toHaveCount(2));
  await expect(getSlot(page, 14)).toHaveAccessibleName('Slot 14: Apple × 1');
});

test('undoes emptying the chest', async ({ page }) => {
  await addItem(page, 1, 'Apple');
  await tapButton(page, 'Empty the chest');
  await tapButton(page, 'Undo');
  await expect(getSlot(page, 1)).toHaveAccessibleName('Slot 1: Apple × 1');
});

test('reopens a saved chest with its items in their slots', async ({ page }) => {
  await addItem(page, 1, 'Healing potion');
  await tapButton(page, 'Move');
  await getSlot(page, 27).tap();
  await saveBuild(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Chest castle/chest');
  await expect(getSlot(page, 27)).toHaveAccessibleName('Slot 27: Healing potion × 1');
});

test('shows the last slot whole on a phone in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 750, height: 390 });
  await expect(getSlot(page, 27)).toBeInViewport({ ratio: 1 });
});

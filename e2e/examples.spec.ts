import { captureSceneCenter, getPixelShare, getSceneView } from './support/preview';
import { getProjectCard } from './support/projects';
import { expect, tapButton, test } from './support/test';
import { getFileTab } from './support/workspace';

test.beforeEach(async ({ page }) => {
  await page.getByRole('button', { name: 'Lighthouse Bay' }).tap();
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
});

test('one tap on a fresh install shows an example in 3D', async ({ page }) => {
  await expect(getSceneView(page)).toBeVisible();
  const isStripeColor = (red, green) => red > 2.5 * green;
  await expect
    .poll(async () => getPixelShare(await captureSceneCenter(page), isStripeColor))
    .toBeGreaterThan(0.01);
});

test('Back leads from an example to its code', async ({ page }) => {
  await tapButton(page, 'Back');
  await expect(getFileTab(page, 'main')).toBeVisible();
});

test('an example that became a project is no longer offered', async ({ page }) => {
  await page.reload();
  await expect(getProjectCard(page, 'Lighthouse Bay')).toBeVisible();
  await expect(page.getByRole('button', { name: 'A striped tower by the sea' })).toBeHidden();
});

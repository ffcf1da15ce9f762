import { encode } from 'fast-png';
import { getField, saveBuild } from './support/builders';
import { runPanelAction } from './support/developerPanel';
import { createProject } from './support/projects';
import { grantPro } from './support/purchases';
import { expect, tapButton, test } from './support/test';
import { dragFinger } from './support/touch';
import { runMenuAction } from './support/workspace';

test.beforeEach(async ({ page }) => {
  await grantPro(page);
  await createProject(page);
  await runMenuAction(page, 'Builders');
  await page.getByRole('button', { name: 'Image to Build' }).tap();
});

/** A red rectangle of 16 × 24 pixels on a white square of 32. */
function createPhoto() {
  const pixels = Array.from({ length: 32 * 32 }, (_, index) => {
    const [x, y] = [index % 32, Math.floor(index / 32)];
    return x >= 8 && x < 24 && y >= 4 && y < 28 ? [160, 40, 40] : [255, 255, 255];
  });
  return Buffer.from(encode({ width: 32, height: 32, channels: 3, data: Uint8Array.from(pixels.flat()) }));
}

async function choosePhoto(page, buffer = createPhoto()) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a photo');
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('reopens a saved statue with its picture', async ({ page }) => {
  await choosePhoto(page);
  await tapButton(page, 'Use photo');
  await saveBuild(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Image to Build castle/image');
  await page.getByRole('radio', { name: 'Wall' }).tap();
  await expect(page.getByText('384 blocks · 1 command')).toBeVisible();
});

test('asks before discarding a cropped photo', async ({ page }) => {
  await choosePhoto(page);
  await tapButton(page, 'Use photo');
  await expect(page.getByRole('button', { name: 'Add to pack' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});

test('builds only the cropped part of the photo', async ({ page }) => {
  await choosePhoto(page);
  const getHandle = (name) => page.getByRole('slider', { name });
  await dragFinger(getHandle('Bottom right corner'), getHandle('Top right corner'));
  await tapButton(page, 'Use photo');
  await expect(page.getByText('The build is 32 × 4 blocks')).toBeVisible();
});

test('says when a picture is scaled down to the build limit', async ({ page }) => {
  await choosePhoto(page);
  await tapButton(page, 'Use photo');
  await getField(page, 'Ground level (Y)').fill('308');
  await expect(page.getByText('Made smaller to fit the build limit.')).toBeVisible();
});

test('offers Settings when access to photos is denied', async ({ page }) => {
  await runPanelAction(page, 'Photos', 'Denied');
  await tapButton(page, 'Choose a photo');
  await tapButton(page, 'Open Settings');
  await choosePhoto(page);
  await expect(page.getByRole('dialog', { name: 'Crop' })).toBeVisible();
});

test('says that a damaged picture is unreadable', async ({ page }) => {
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByRole('heading', { name: 'Can’t read this picture' })).toBeVisible();
});

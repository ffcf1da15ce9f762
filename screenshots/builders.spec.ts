import path from 'node:path';
import { createArchive, createManifest, pickArchive } from '../e2e/support/archives';
import { getField, openBuilder, saveBuild } from '../e2e/support/builders';
import { runPanelAction } from '../e2e/support/developerPanel';
import { createProject } from '../e2e/support/projects';
import { grantPro } from '../e2e/support/purchases';
import { runMenuAction } from '../e2e/support/workspace';
import { expect, tapButton, test } from './support/test';

const PHOTO_PATH = path.join(__dirname, '../assets/artwork/success.webp');

test('the locked gallery', async ({ page, captureState }) => {
  await createProject(page);
  await runMenuAction(page, 'Builders');
  await captureState('builders-locked');
});

test('a pack that is too old for the builders', async ({ page, captureState }) => {
  const archive = await createArchive('Old.mcpack', {
    'manifest.json': createManifest('Old').replace('[1,21,0]', '[1,17,0]'),
    'functions/main.mcfunction': 'say Hello',
  });
  await grantPro(page);
  await pickArchive(page, archive);
  await runMenuAction(page, 'Builders');
  await page.getByRole('button', { name: /^House/ }).tap();
  await captureState('builders-old-pack');
});

test.describe('with Pro', () => {
  test.beforeEach(async ({ page }) => {
    await grantPro(page);
    await createProject(page);
  });

  test('a house and its demolition', async ({ page, captureState }) => {
    await openBuilder(page, 'House');
    await captureState('house-default');
    await captureState('house-materials', page.getByRole('radio', { name: 'Cherry' }));
    await getField(page, 'Floors').fill('99');
    await captureState('house-invalid', page.getByRole('alert'));
    await getField(page, 'Floors').fill('3');
    await captureState('house-output', page.getByRole('radio', { name: 'Existing' }));
    await saveBuild(page);
    await tapButton(page, 'Back');
    await captureState('builders-saved');
    await page.getByRole('button', { name: /^Demolition/ }).tap();
    await captureState('demolition-default');
    await page.getByRole('switch', { name: 'Camera' }).tap();
    await captureState('demolition-camera');
    await tapButton(page, 'Use a build from this pack');
    await captureState('demolition-builds');
  });

  test('a chest', async ({ page, captureState }) => {
    await openBuilder(page, 'Chest');
    await captureState('chest-empty');
    await page.getByRole('radio', { name: 'Slot 1:' }).tap();
    await captureState('chest-items');
    await getField(page, 'Search').fill('zzz');
    await captureState('chest-no-match');
    await getField(page, 'Search').fill('Ender pearl');
    await tapButton(page.getByRole('dialog'), 'Ender pearl');
    await expect(page.getByRole('dialog')).toBeHidden();
    await getField(page, 'Count').fill('20');
    await captureState('chest-capped', getField(page, 'Count'));
    await tapButton(page, 'Fill');
    await captureState('chest-full', page.getByRole('radiogroup', { name: 'Chest' }));
  });

  test('a statue', async ({ page, captureState }) => {
    await runMenuAction(page, 'Builders');
    await page.getByRole('button', { name: 'Image to Build' }).tap();
    await captureState('image-empty');
    await runPanelAction(page, 'Photos', 'Denied');
    await tapButton(page, 'Choose a photo');
    await captureState('image-denied');
    await tapButton(page, 'Open Settings');
    const chooser = page.waitForEvent('filechooser');
    await tapButton(page, 'Choose a photo');
    await (await chooser).setFiles(PHOTO_PATH);
    await expect(page.getByRole('dialog', { name: 'Crop' })).toBeVisible();
    await tapButton(page, 'Move right');
    await expect(page.getByRole('slider', { name: 'Top left corner' })).toHaveAttribute('aria-valuenow', '5');
    await captureState('image-crop');
    await tapButton(page, 'Use photo');
    await expect(page.getByRole('button', { name: 'Add to pack' })).toBeVisible();
    await captureState('image-statue');
  });
});

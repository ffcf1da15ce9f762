import jpeg from 'jpeg-js';
import { createArchive, createManifest, exportArchive, pickArchive, readArchive } from './support/archives';
import { expectCode, setCode } from './support/code';
import { disconnectCloudDrive } from './support/developerPanel';
import { getPixelShare } from './support/preview';
import { createProject, getProjectCard, runProjectAction } from './support/projects';
import { getPaywallHeading, grantPro } from './support/purchases';
import { expect, tapButton, test } from './support/test';
import { runMenuAction } from './support/workspace';

/** Leaves the editor, and opens Export from the project's card. */
async function openExport(page) {
  await tapButton(page, 'Back');
  await runProjectAction(page, 'Castle', 'Export');
}

test('acceptance 8: without an icon the checklist fails and blocks the export', async ({ page }) => {
  await createProject(page);
  await runMenuAction(page, 'Manifest');
  await tapButton(page, 'Delete icon');
  await tapButton(page, 'Back');
  await openExport(page);

  await expect(
    page.getByRole('group', { name: 'Pack icon' }).getByRole('img', { name: 'Failed' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeDisabled();
});

test('acceptance 9: an exported .mcpack imports as an identical project', async ({ page }) => {
  await createProject(page);
  await setCode(page, 'say Héllo');
  await openExport(page);
  const archive = await exportArchive(page);
  expect(archive.name).toBe('Castle.mcpack');
  await tapButton(page, 'Done');

  await pickArchive(page, archive);
  await page.getByRole('radio', { name: 'Replace' }).tap();
  await tapButton(page, 'Import');
  await expectCode(page, 'say Héllo');
  await openExport(page);
  expect(await readArchive(await exportArchive(page))).toEqual(await readArchive(archive));
});

test('an offline cloud project keeps the version that it exported', async ({ page }) => {
  await createProject(page, 'Castle', { isInCloud: true });
  await openExport(page);
  await exportArchive(page);
  await tapButton(page, 'Done');
  await getProjectCard(page).tap();
  await setCode(page, 'say new');
  await disconnectCloudDrive(page);
  await expect(page.getByText('you can read this pack but not change it')).toBeVisible();
  await openExport(page);
  await exportArchive(page);
  await tapButton(page, 'Done');
  await runProjectAction(page, 'Castle', 'Export');
  await expect(page.getByText('Version 1.0.1')).toBeVisible();
});

test('a command error on the checklist opens its file', async ({ page }) => {
  const contents = {
    'manifest.json': createManifest('Castle'),
    'functions/main.mcfunction': 'function gate',
    'functions/gate.mcfunction': 'say Open\ngive @p torche',
  };
  await pickArchive(page, await createArchive('castle.mcpack', contents));
  await expectCode(page, 'function gate');
  await openExport(page);
  await page.getByRole('link', { name: 'gate, line 2' }).tap();
  await expectCode(page, 'say Open\ngive @p torche');
});

test('a JPEG icon is exported as a PNG of the same picture', async ({ page }) => {
  const redPixels = Buffer.alloc(600 * 600 * 4, Buffer.from([255, 0, 0, 255]));
  const contents = {
    'manifest.json': createManifest('Castle'),
    'pack_icon.png': jpeg.encode({ width: 600, height: 600, data: redPixels }).data,
    'functions/main.mcfunction': 'say hi',
  };
  await pickArchive(page, await createArchive('castle.mcpack', contents));
  await expectCode(page, 'say hi');
  await openExport(page);
  await tapButton(page, 'Fix');
  const files = await readArchive(await exportArchive(page));
  expect(getPixelShare(files['pack_icon.png'], (red, green) => red > 240 && green < 15)).toBe(1);
});

test('another file can be chosen after a refusal', async ({ page }) => {
  await pickArchive(
    page,
    await createArchive('art.mcpack', { 'manifest.json': createManifest('Art', 'resources') }),
  );
  await expect(page.getByRole('heading', { name: 'This is a resource pack' })).toBeVisible();
  await pickArchive(page, { name: 'greet.mcfunction', buffer: Buffer.from('say hi') }, 'Choose another file');
  await expectCode(page, 'say hi');
});

test('choosing World on the free tier opens the paywall', async ({ page }) => {
  await createProject(page);
  await openExport(page);
  await page.getByRole('radio', { name: '.mcworld' }).tap();
  await expect(getPaywallHeading(page)).toBeVisible();
});

test('Pro exports a world that contains the pack', async ({ page }) => {
  await grantPro(page);
  await createProject(page);
  await openExport(page);
  await page.getByRole('radio', { name: '.mcworld' }).tap();
  const worldFiles = await readArchive(await exportArchive(page));
  expect(Object.keys(worldFiles)).toEqual(
    expect.arrayContaining(['level.dat', 'behavior_packs/castle/manifest.json']),
  );
});

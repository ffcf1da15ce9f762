import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { createPackContents } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../../support/launchWithFile';
import { pressButton } from '../../support/pressButton';

async function openExportFromEditor() {
  await pressButton('More');
  await pressButton('Export');
  await screen.findByText('UUIDs');
}

async function openExport(contentOverrides = {}, sharingOverrides = {}) {
  const services = createTestServices();
  Object.assign(services.sharing, sharingOverrides);
  await launchWithFile(createPackContents(contentOverrides), services);
  await openExportFromEditor();
  return services;
}

/** Adding the missing icon makes the pack differ from the version that was imported. */
async function openExportOfChangedPack() {
  const services = await openExport({ 'pack_icon.png': undefined });
  await pressButton('Fix');
  return services;
}

async function exportFile({ sharing }) {
  await pressButton('Export');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0];
}

it('exports once the failed checks are fixed', async () => {
  const services = await openExport({ 'pack_icon.png': undefined, 'functions/main.mcfunction': undefined });
  await pressButton('Fix all');
  expect((await exportFile(services)).name).toBe('Castle.mcpack');
});

it('undoes a fix that overwrote a file', async () => {
  await openExport({ 'pack_icon.png': 'not a picture' });
  await pressButton('Fix');
  await screen.findByText(/goes up to/);
  await pressButton('Undo');
  expect(await screen.findByText('The icon is not a PNG picture.')).toBeOnTheScreen();
});

it('announces the version increment of a changed pack', async () => {
  await openExportOfChangedPack();
  expect(await screen.findByText(/goes up to 1\.0\.1/)).toBeOnTheScreen();
});

it('writes the incremented version into the archive', async () => {
  const { bytes } = await exportFile(await openExportOfChangedPack());
  const manifestText = await (await JSZip.loadAsync(bytes)).file('manifest.json').async('text');
  expect(JSON.parse(manifestText).header.version).toEqual([1, 0, 1]);
});

it('keeps the version when nothing changed since the last export', async () => {
  await exportFile(await openExportOfChangedPack());
  await pressButton('Done');
  await openExportFromEditor();
  await screen.findByText('Version 1.0.1');
  expect(screen.queryByText(/goes up to/)).toBeNull();
});

it('ends with the command that starts the pack', async () => {
  await exportFile(await openExport());
  expect(await screen.findByRole('button', { name: 'Copy /function main' })).toBeOnTheScreen();
});

it('hands the pack to the game where the platform can', async () => {
  const { sharing } = await openExport({}, { canOpenGame: true });
  await pressButton('Open in Minecraft');
  await waitFor(() => expect(sharing.filesOpenedInGame).toMatchObject([{ name: 'Castle.mcpack' }]));
});

it('says when the game is not installed', async () => {
  await openExport({}, { canOpenGame: true, isGameInstalled: false });
  await pressButton('Open in Minecraft');
  expect(await screen.findByText(/Minecraft was not found/)).toBeOnTheScreen();
});

it('says when the share sheet fails', async () => {
  await openExport({}, { shareFile: () => Promise.reject(new Error('No space left')) });
  await pressButton('Export');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

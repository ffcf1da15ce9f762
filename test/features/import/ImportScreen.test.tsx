import { act, screen } from '@testing-library/react-native';
import { openStorage } from '../../../src/features/storage';
import {
  createManifest,
  createPackContents,
  createTestPack,
  createZip,
  HEADER_UUID,
} from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../../support/launchWithFile';
import { pressButton, pressControl } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';

const ADD_ON = {
  'castle/manifest.json': createManifest(),
  'moat/manifest.json': createManifest({ header: { name: 'Moat' } }),
  'art/manifest.json': createManifest({ header: { name: 'Art' }, module: { type: 'resources' } }),
};

async function listStoredProjects(services) {
  return (await openStorage(services)).repository.listProjects();
}

const waitForEditor = () => screen.findByRole('button', { name: 'More' });

async function importDuplicate(optionName) {
  const services = createTestServices();
  await (await openStorage(services)).repository.createProject({ files: createTestPack(), name: 'Mine' });
  await launchWithFile(createPackContents(), services);
  await pressControl('radio', optionName);
  await pressButton('Import');
  await waitForEditor();
  const projects = await listStoredProjects(services);
  return Object.fromEntries(projects.map(({ name, packUuid }) => [name, packUuid]));
}

it('imports the pack that launched the app', async () => {
  const services = await launchWithFile(createPackContents());
  await waitForEditor();
  expect(await listStoredProjects(services)).toMatchObject([{ name: 'Castle' }]);
});

it('names the missing part of a file that arrives while the app runs', async () => {
  const { documents } = await renderApp();
  await screen.findByRole('button', { name: 'New pack' });
  const bytes = await createZip({ 'functions/main.mcfunction': 'say hi' });
  await act(() => documents.sendDocument({ name: 'download.zip', bytes }));
  expect(await screen.findByText(/has no manifest\.json/)).toBeOnTheScreen();
});

it('imports only the chosen pack of an add-on', async () => {
  const services = await launchWithFile(ADD_ON);
  await pressControl('radio', /Moat/);
  await pressButton('Import');
  await waitForEditor();
  expect(await listStoredProjects(services)).toMatchObject([{ name: 'Moat' }]);
});

it('says what it does not import', async () => {
  await launchWithFile(ADD_ON);
  expect(await screen.findByText('Resource pack')).toBeOnTheScreen();
});

it('creates nothing on a full disk', async () => {
  const services = await launchWithFile(ADD_ON);
  await screen.findByText('Not imported');
  services.fileStorage.faults.isDiskFull = true;
  await pressButton('Import');
  await screen.findByText(/could not be saved/);
  services.fileStorage.faults.isDiskFull = false;
  expect(await listStoredProjects(services)).toEqual([]);
});

describe('a pack whose UUID is already here', () => {
  it('can be kept beside the project', async () => {
    expect(await importDuplicate(/Keep both/)).toEqual({ Mine: HEADER_UUID, Castle: HEADER_UUID });
  });

  it('can get a new UUID', async () => {
    expect(await importDuplicate(/as a new pack/)).toEqual({
      Mine: HEADER_UUID,
      Castle: expect.not.stringMatching(HEADER_UUID),
    });
  });

  it('can replace the project', async () => {
    expect(await importDuplicate(/Replace/)).toEqual({ Castle: HEADER_UUID });
  });
});

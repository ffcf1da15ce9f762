import { fireEvent, screen } from '@testing-library/react-native';
import { createSubscription } from '../../../dev/standIns/FakeBilling';
import { createManifest, createPackContents } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../../support/launchWithFile';
import { pressButton } from '../../support/pressButton';
import { readSavedFunction } from '../../support/readSavedFunction';

async function openDemolition({ contents = {}, isPro = true } = {}) {
  const services = createTestServices();
  if (isPro) await services.billing.updateAccount({ subscription: createSubscription('monthly') });
  await launchWithFile(createPackContents(contents), services);
  for (const name of ['More', 'Builders', /^Demolition/]) await pressButton(name);
  return services;
}

it('saves the build as a function of the pack', async () => {
  const services = await openDemolition();
  await pressButton('Add to pack');
  await screen.findByText('Preview');
  expect(readSavedFunction(services, 'castle/demolition')).toContain('# region castle/demolition');
});

it('shows the paywall on the free tier', async () => {
  await openDemolition({ isPro: false });
  expect(await screen.findByText('Build more with Pro')).toBeOnTheScreen();
});

it('offers to update an older pack first', async () => {
  const manifest = createManifest({ header: { min_engine_version: [1, 18, 0] } });
  await openDemolition({ contents: { 'manifest.json': manifest } });
  expect(await screen.findByText('Update this pack first')).toBeOnTheScreen();
});

it('explains a value out of range at its field', async () => {
  await openDemolition();
  await fireEvent.changeText(await screen.findByLabelText('Fuse in ticks'), '601');
  expect(await screen.findByText('Use a whole number from 1 to 600.')).toBeOnTheScreen();
});

it('names an invalid tick.json instead of replacing it', async () => {
  await openDemolition({ contents: { 'functions/tick.json': '{' } });
  await pressButton('Add to pack');
  expect(await screen.findByText(/needs functions\/tick\.json/)).toBeOnTheScreen();
});

it('keeps the form open when the disk is full', async () => {
  const { fileStorage } = await openDemolition();
  fileStorage.faults.isDiskFull = true;
  await pressButton('Add to pack');
  await screen.findByText(/Free up some space/);
  expect(await screen.findByRole('button', { name: 'Add to pack', disabled: false })).toBeOnTheScreen();
});

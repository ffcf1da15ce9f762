import { fireEvent, screen } from '@testing-library/react-native';
import { createSubscription } from '../../../dev/standIns/FakeBilling';
import { createPackContents } from '../../core/pack/packFixtures';
import { createTestServices } from '../../support/createTestServices';
import { launchWithFile } from '../../support/launchWithFile';
import { pressButton } from '../../support/pressButton';

const WHITE_PHOTO = { kind: 'picked', photo: { uri: 'file:///white.png', width: 16, height: 16 } };

async function choosePhoto(pickResult) {
  const services = createTestServices();
  services.photoLibrary.pickResult = pickResult;
  await services.billing.updateAccount({ subscription: createSubscription('monthly') });
  await launchWithFile(createPackContents(), services);
  for (const name of ['More', 'Builders', /^Image to Build/, 'Choose a photo']) await pressButton(name);
  return services.photoLibrary;
}

it('links to the system settings when access to photos is denied', async () => {
  const photoLibrary = await choosePhoto({ kind: 'denied' });
  await pressButton('Open Settings');
  expect(photoLibrary.hasOpenedSettings).toBe(true);
});

it('explains that nothing is left when the whole photo is background', async () => {
  await choosePhoto(WHITE_PHOTO);
  await pressButton('Use photo');
  await fireEvent(await screen.findByLabelText('Leave out a plain background'), 'valueChange', true);
  expect(await screen.findByText(/^Nothing is left to build/)).toBeOnTheScreen();
});

it('keeps the current picture when its replacement is unreadable', async () => {
  const photoLibrary = await choosePhoto(WHITE_PHOTO);
  await pressButton('Use photo');
  photoLibrary.pickResult = new Error('unreadable image');
  await pressButton('New photo');
  await screen.findByText(/^That picture is damaged/);
  expect(await screen.findByText(/^The build is 16 × 16 blocks/)).toBeOnTheScreen();
});

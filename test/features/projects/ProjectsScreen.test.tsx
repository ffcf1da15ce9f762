import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { launchDevice, launchPairedDevices, syncInOrder, type TestDevice } from '../storage/testDevice';

function renderDevice({ disk, cloudDrive }: TestDevice) {
  return renderApp({ fileStorage: disk, cloudDrive });
}

it('does not list a Lab pack', async () => {
  const device = await launchDevice();
  await device.createProject({ labId: 'selectors' });
  await renderDevice(device);
  expect(await screen.findByText('Create your first pack')).toBeOnTheScreen();
});

it('disables the cloud option of a new pack while the drive is unavailable', async () => {
  const device = await launchDevice();
  device.cloudDrive.availability = 'unavailable';
  await renderDevice(device);
  await fireEvent.press(await screen.findByRole('button', { name: 'New pack' }));
  expect(await screen.findByRole('radio', { name: 'Cloud drive' })).toBeDisabled();
});

it('tells the user about a conflict that the sync at launch finds', async () => {
  const { phone, tablet, projectId } = await launchPairedDevices();
  await phone.saveFunction(projectId, 'main', 'say phone');
  await tablet.saveFunction(projectId, 'main', 'say tablet');
  await syncInOrder(tablet);
  await renderDevice(phone);
  expect(await screen.findByText(/“Castle” was changed on two devices/)).toBeOnTheScreen();
});

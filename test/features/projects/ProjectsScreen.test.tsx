import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/pressButton';
import { renderApp } from '../../support/renderApp';
import { setPhoneWidth } from '../../support/setPhoneWidth';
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
  await pressButton('New pack');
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

it('opens a new pack in the editor', async () => {
  setPhoneWidth();
  await renderApp();
  await pressButton('New pack');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Castle');
  await pressButton('Create');
  expect(await screen.findByRole('radio', { name: 'main' })).toBeChecked();
});

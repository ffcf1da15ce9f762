import { AppState } from 'react-native';
import { startBackgroundWork } from '../../../src/features/storage/startBackgroundWork';
import { launchPairedDevices } from './testDevice';

async function startPhone() {
  const devices = await launchPairedDevices();
  startBackgroundWork(devices.phone);
  await jest.advanceTimersByTimeAsync(0);
  return devices;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves at once when the app goes to the background', async () => {
  const { phone, projectId } = await startPhone();
  const project = await phone.repository.openProject(projectId);
  project.applyChanges([{ kind: 'writeText', path: 'functions/main.mcfunction', text: 'say new' }]);
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  onAppStateChange('background');
  await jest.advanceTimersByTimeAsync(0);
  expect(project.saveStatus).toBe('saved');
});

it('retries a failed save within 30 seconds', async () => {
  const { phone, projectId } = await startPhone();
  phone.disk.faults.isDiskFull = true;
  await phone.saveFunction(projectId, 'main', 'say new');
  phone.disk.faults.isDiskFull = false;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(phone.openProjects.hasFailedSave.getValue()).toBe(false);
});

it('synchronizes two seconds after a save', async () => {
  const { phone, projectId } = await startPhone();
  const syncProjects = jest.spyOn(phone.cloudSync, 'syncProjects');
  await phone.saveFunction(projectId, 'main', 'say new');
  await jest.advanceTimersByTimeAsync(2000);
  expect(syncProjects).toHaveBeenCalledTimes(1);
});

it('notices within 30 seconds that the drive became unavailable', async () => {
  const { phone } = await startPhone();
  phone.cloudDrive.availability = 'unavailable';
  await jest.advanceTimersByTimeAsync(30_000);
  expect(phone.cloudSync.status.getValue()).toBe('unavailable');
});

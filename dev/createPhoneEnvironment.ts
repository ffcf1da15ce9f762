import { Directory, Paths } from 'expo-file-system';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { DeviceFileStorage } from '../src/services/files/DeviceFileStorage';
import { createSharedStandIns } from './createSharedStandIns';
import type { DevelopmentEnvironment } from './DevelopmentEnvironment';

export function createPhoneEnvironment(): DevelopmentEnvironment {
  const standIns = createSharedStandIns(
    new DeviceFileStorage(new Directory(Paths.document, 'stand-in-files')),
  );
  return { services: { ...createDeviceServices(), ...standIns.services }, controls: standIns.controls };
}

import type { FileStorage } from '../src/services/files/FileStorage';
import type { BackendServices, Services } from '../src/services/Services';
import { createBackendStandIns } from './createBackendStandIns';
import type { PanelControl } from './DevelopmentEnvironment';
import { FakeCloudDrive } from './standIns/FakeCloudDrive';

interface SharedStandIns {
  readonly services: Pick<Services, 'cloudDrive'> & BackendServices;
  readonly controls: readonly PanelControl[];
}

/** Stand-ins for what both Expo Go and a browser lack. They keep their state in `standInStorage`. */
export function createSharedStandIns(standInStorage: FileStorage): SharedStandIns {
  const cloudDrive = new FakeCloudDrive(standInStorage);
  const cloudControl: PanelControl = {
    title: 'Cloud drive',
    actions: {
      Available: () => (cloudDrive.availability = 'available'),
      Unavailable: () => (cloudDrive.availability = 'unavailable'),
      'Needs access': () => (cloudDrive.availability = 'needsAccess'),
    },
  };
  const backend = createBackendStandIns(standInStorage);
  return { services: { ...backend.services, cloudDrive }, controls: [...backend.controls, cloudControl] };
}

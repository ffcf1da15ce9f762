import { Platform } from 'react-native';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { FileStorage } from '../files/FileStorage';
import { AndroidCloudDrive } from './AndroidCloudDrive';
import { AppleCloudDrive } from './AppleCloudDrive';
import type { CloudDrive } from './CloudDrive';

export function createDeviceCloudDrive(fileStorage: FileStorage): CloudDrive {
  if (Platform.OS === 'android') return new AndroidCloudDrive(fileStorage);
  return new AppleCloudDrive(
    new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents }),
  );
}

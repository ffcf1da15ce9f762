import { Appearance } from 'react-native';
import { deviceCryptoProvider } from './crypto/deviceCryptoProvider';
import { DeviceDocuments } from './documents/DeviceDocuments';
import { DeviceFileStorage } from './files/DeviceFileStorage';
import { DevicePhotoLibrary } from './photos/DevicePhotoLibrary';
import type { BackendServices, Services } from './Services';
import { DeviceSharing } from './sharing/DeviceSharing';
import { NativePageView } from './webview/NativePageView';

/** The native services that need no store account, cloud entitlement or backend. */
export function createDeviceServices(): Omit<Services, 'cloudDrive' | keyof BackendServices> {
  return {
    fileStorage: new DeviceFileStorage(),
    cryptoProvider: deviceCryptoProvider,
    documents: new DeviceDocuments(),
    photoLibrary: new DevicePhotoLibrary(),
    sharing: new DeviceSharing(),
    appearance: Appearance,
    PageView: NativePageView,
  };
}

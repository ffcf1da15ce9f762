import { deviceCryptoProvider } from './crypto/deviceCryptoProvider';
import { DeviceFileStorage } from './files/DeviceFileStorage';
import type { Services } from './Services';
import { NativePageView } from './webview/NativePageView';

/** The native services that need no store account, cloud entitlement or backend. */
export function createDeviceServices(): Omit<Services, 'cloudDrive'> {
  return {
    fileStorage: new DeviceFileStorage(),
    cryptoProvider: deviceCryptoProvider,
    PageView: NativePageView,
  };
}

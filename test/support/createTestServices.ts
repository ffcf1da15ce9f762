import { FakeCloudDrive } from '../../dev/standIns/FakeCloudDrive';
import { webCryptoProvider } from '../../dev/standIns/webCryptoProvider';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';

export function createTestServices(overrides = {}) {
  return {
    fileStorage: new MemoryFileStorage(),
    cloudDrive: new FakeCloudDrive(),
    cryptoProvider: webCryptoProvider,
    PageView: () => null,
    ...overrides,
  };
}

import { FakeCloudDrive } from '../../dev/standIns/FakeCloudDrive';
import { webCryptoProvider } from '../../dev/standIns/webCryptoProvider';
import { MemoryDocuments } from '../../dev/standIns/MemoryDocuments';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { MemorySharing } from '../../dev/standIns/MemorySharing';

export function createTestServices(overrides = {}) {
  return {
    fileStorage: new MemoryFileStorage(),
    cloudDrive: new FakeCloudDrive(),
    cryptoProvider: webCryptoProvider,
    documents: new MemoryDocuments(),
    sharing: new MemorySharing(),
    PageView: () => null,
    ...overrides,
  };
}

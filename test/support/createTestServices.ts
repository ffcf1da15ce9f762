import { FakeBilling } from '../../dev/standIns/FakeBilling';
import { FakeCloudDrive } from '../../dev/standIns/FakeCloudDrive';
import { webCryptoProvider } from '../../dev/standIns/webCryptoProvider';
import { MemoryDocuments } from '../../dev/standIns/MemoryDocuments';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { MemoryPhotoLibrary } from '../../dev/standIns/MemoryPhotoLibrary';
import { MemoryRecorder } from '../../dev/standIns/MemoryRecorder';
import { MemorySupportClient } from '../../dev/standIns/MemorySupportClient';
import { MemorySharing } from '../../dev/standIns/MemorySharing';

export function createTestServices(overrides = {}) {
  return {
    fileStorage: new MemoryFileStorage(),
    cloudDrive: new FakeCloudDrive(),
    cryptoProvider: webCryptoProvider,
    documents: new MemoryDocuments(),
    photoLibrary: new MemoryPhotoLibrary(),
    sharing: new MemorySharing(),
    appearance: { setColorScheme: () => {} },
    PageView: () => null,
    billing: new FakeBilling(),
    recorder: new MemoryRecorder(),
    supportClient: new MemorySupportClient(),
    legalUrls: { terms: 'https://legal.invalid/terms', privacy: 'https://legal.invalid/privacy' },
    ...overrides,
  };
}

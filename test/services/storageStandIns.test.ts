import 'fake-indexeddb/auto';
import { IndexedDbFileStorage } from '../../dev/browser/IndexedDbFileStorage';
import { FakeCloudDrive } from '../../dev/standIns/FakeCloudDrive';
import { MemoryFileStorage } from '../../dev/standIns/MemoryFileStorage';
import { describeCloudDrive } from './cloud/describeCloudDrive';
import { describeFileStorage } from './files/describeFileStorage';

describeFileStorage('MemoryFileStorage', () => new MemoryFileStorage());
describeFileStorage('IndexedDbFileStorage', () => new IndexedDbFileStorage(crypto.randomUUID()));
describeCloudDrive('FakeCloudDrive', () => new FakeCloudDrive());

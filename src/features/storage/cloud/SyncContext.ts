import type { CloudDrive } from '../../../services/cloud/CloudDrive';
import type { CryptoProvider } from '../../../services/crypto/CryptoProvider';
import type { OpenProjectCache } from '../OpenProjectCache';
import type { ProjectIndex } from '../ProjectIndex';

export interface SyncContext {
  readonly cloudDrive: CloudDrive;
  readonly cryptoProvider: CryptoProvider;
  readonly index: ProjectIndex;
  readonly openProjects: OpenProjectCache;
}

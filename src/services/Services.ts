import { createContext, use } from 'react';
import type { CloudDrive } from './cloud/CloudDrive';
import type { CryptoProvider } from './crypto/CryptoProvider';
import type { Documents } from './documents/Documents';
import type { FileStorage } from './files/FileStorage';
import type { Sharing } from './sharing/Sharing';
import type { PageView } from './webview/PageView';

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Services {
  readonly fileStorage: FileStorage;
  readonly cloudDrive: CloudDrive;
  readonly cryptoProvider: CryptoProvider;
  readonly documents: Documents;
  readonly sharing: Sharing;
  readonly PageView: PageView;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

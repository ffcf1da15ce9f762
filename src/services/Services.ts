import { createContext, use } from 'react';
import type { Appearance } from 'react-native';
import type { LegalUrls } from './backend/LegalUrls';
import type { Billing } from './billing/Billing';
import type { CloudDrive } from './cloud/CloudDrive';
import type { CryptoProvider } from './crypto/CryptoProvider';
import type { Documents } from './documents/Documents';
import type { FileStorage } from './files/FileStorage';
import type { PhotoLibrary } from './photos/PhotoLibrary';
import type { Recorder } from './recorder/Recorder';
import type { Sharing } from './sharing/Sharing';
import type { SupportClient } from './support/SupportClient';
import type { PageView } from './webview/PageView';

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Services extends BackendServices {
  readonly fileStorage: FileStorage;
  readonly cloudDrive: CloudDrive;
  readonly cryptoProvider: CryptoProvider;
  readonly documents: Documents;
  readonly photoLibrary: PhotoLibrary;
  readonly sharing: Sharing;
  readonly appearance: Pick<typeof Appearance, 'setColorScheme'>;
  readonly PageView: PageView;
}

/** The services that need a store account or the backend. */
export interface BackendServices {
  readonly billing: Billing;
  readonly recorder: Recorder;
  readonly supportClient: SupportClient;
  readonly legalUrls: LegalUrls;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

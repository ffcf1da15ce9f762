import { applicationId, nativeApplicationVersion } from 'expo-application';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { appInfoSchema } from '../../core/api/appInfo';
import { StoreBilling } from '../billing/StoreBilling';
import { QueuedRecorder } from '../recorder/QueuedRecorder';
import type { BackendServices, Services } from '../Services';
import { BackendSupportClient } from '../support/BackendSupportClient';
import { HttpBackend } from './HttpBackend';
import { readBuildSettings } from './readBuildSettings';

export function createBackendServices({
  fileStorage,
  cryptoProvider: { createUuid },
}: Pick<Services, 'fileStorage' | 'cryptoProvider'>): BackendServices {
  if (applicationId === null) throw new Error('applicationId is null outside a native build');
  const settings = readBuildSettings();
  const backend = new HttpBackend(settings.EXPO_PUBLIC_BACKEND_URL);
  const appInfo = appInfoSchema.parse({ platform: Platform.OS, appVersion: nativeApplicationVersion });
  return {
    billing: new StoreBilling({
      iap,
      store: appInfo.platform === 'ios' ? 'apple' : 'google',
      applicationId,
      backend,
      fileStorage,
      publicKey: settings.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY,
    }),
    recorder: new QueuedRecorder({ backend, appInfo, createUuid, fileStorage }),
    supportClient: new BackendSupportClient({ backend, appInfo, createUuid }),
    legalUrls: { terms: settings.EXPO_PUBLIC_TERMS_URL, privacy: settings.EXPO_PUBLIC_PRIVACY_URL },
  };
}

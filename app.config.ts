// Lets this file and the plugins in app.json import TypeScript.
import 'tsx/cjs';
import { setupI18n, type MessageDescriptor, type Messages } from '@lingui/core';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LOCALE, LOCALES, type Locale } from './src/locales/locale';
import { PHOTO_PERMISSION_MESSAGE } from './src/locales/permissionMessages';

/** Adds the supported languages and their permission texts to app.json. It needs `npm run generate`. */
export default function addLocalization({ config, projectRoot }: ConfigContext): Partial<ExpoConfig> {
  function translateMessage(locale: Locale, message: MessageDescriptor): string {
    const catalogPath = path.join(projectRoot, 'src/generated/locales', `${locale}.json`);
    const { messages } = JSON.parse(readFileSync(catalogPath, 'utf8')) as { messages: Messages };
    return setupI18n({ locale, messages: { [locale]: messages } })._(message);
  }

  function getPermissionTexts(locale: Locale): Record<string, string> {
    return { NSPhotoLibraryUsageDescription: translateMessage(locale, PHOTO_PERMISSION_MESSAGE) };
  }

  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...getPermissionTexts(DEFAULT_LOCALE) } },
    locales: Object.fromEntries(LOCALES.map((locale) => [locale, { ios: getPermissionTexts(locale) }])),
    plugins: [
      ...(config.plugins ?? []),
      ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    ],
  };
}

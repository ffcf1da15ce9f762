import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { activateLocale } from '../locales/activateLocale';
import { resolveLocale } from '../locales/locale';
import { usePreference } from '../store';

/** Activates the chosen language, or else the device's. */
export function LocaleProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [language] = usePreference('language');
  const deviceLanguageTags = useLocales().map(({ languageTag }) => languageTag);
  const locale = resolveLocale(language === 'system' ? deviceLanguageTags : [language]);
  useLayoutEffect(() => activateLocale(locale), [locale]);
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}

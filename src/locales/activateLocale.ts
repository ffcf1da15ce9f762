import './pluralRulesPolyfill';
import { i18n, type Messages } from '@lingui/core';
import de from '../generated/locales/de.json';
import en from '../generated/locales/en.json';
import es from '../generated/locales/es.json';
import fr from '../generated/locales/fr.json';
import it from '../generated/locales/it.json';
import ja from '../generated/locales/ja.json';
import ko from '../generated/locales/ko.json';
import nl from '../generated/locales/nl.json';
import pl from '../generated/locales/pl.json';
import ptBR from '../generated/locales/pt-BR.json';
import ru from '../generated/locales/ru.json';
import tr from '../generated/locales/tr.json';
import zhHans from '../generated/locales/zh-Hans.json';
import type { Locale } from './locale';

/** Metro inlines requires, so a catalog is evaluated only when its loader is called. */
const CATALOG_LOADERS: Readonly<Record<Locale, () => { messages: unknown }>> = {
  de: () => de,
  en: () => en,
  es: () => es,
  fr: () => fr,
  it: () => it,
  ja: () => ja,
  ko: () => ko,
  nl: () => nl,
  pl: () => pl,
  'pt-BR': () => ptBR,
  ru: () => ru,
  tr: () => tr,
  'zh-Hans': () => zhHans,
};

export function activateLocale(locale: Locale): void {
  if (i18n.locale === locale) return;
  i18n.loadAndActivate({ locale, messages: CATALOG_LOADERS[locale]().messages as Messages });
}

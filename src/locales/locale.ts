/** Each language's name in that language. */
export const LOCALE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  tr: 'Türkçe',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Locale = keyof typeof LOCALE_NAMES;

export const LOCALES = Object.keys(LOCALE_NAMES) as readonly Locale[];

export const DEFAULT_LOCALE: Locale = 'en';

/** Returns the locale of the first supported language in `languageTags`, ignoring script and region. */
export function resolveLocale(languageTags: readonly string[]): Locale {
  const matches = languageTags.map((tag) =>
    LOCALES.find((locale) => getLanguageCode(locale) === getLanguageCode(tag)),
  );
  return matches.find((locale) => locale !== undefined) ?? DEFAULT_LOCALE;
}

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

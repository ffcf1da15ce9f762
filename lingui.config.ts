import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';
import { DEFAULT_LOCALE, LOCALES } from './src/locales/locale';

export default defineConfig({
  sourceLocale: DEFAULT_LOCALE,
  locales: [...LOCALES],
  fallbackLocales: { default: DEFAULT_LOCALE },
  catalogs: [
    {
      path: 'src/locales/{locale}/messages',
      include: ['src'],
      exclude: ['src/core', 'src/generated', '**/*.d.ts'],
    },
  ],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogsMergePath: 'src/generated/locales/{locale}',
  compileNamespace: 'json',
});

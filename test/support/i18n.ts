import { setupI18n } from '@lingui/core';

/** Has no catalog, so it formats each message from its English source. */
export const i18n = setupI18n({ locale: 'en', messages: { en: {} } });

import type { MessageDescriptor } from '@lingui/core';

/** app.config.ts loads this file without Babel, so the message is marked for extraction without a macro. */
export const PHOTO_PERMISSION_MESSAGE: MessageDescriptor = /* i18n */ {
  id: 'Choose a photo to turn into blocks. It never leaves your device.',
  comment: 'Shown by iOS when it asks for access to the photo library',
};

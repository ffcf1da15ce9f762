import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PhotoFailure } from './usePhotoPicker';

export const PHOTO_FAILURE_MESSAGES: Readonly<Record<PhotoFailure, MessageDescriptor>> = {
  denied: msg`To build from a photo, allow access to your photos in Settings.`,
  unreadable: msg`That picture is damaged, or isn’t on this device yet. Try another one.`,
};

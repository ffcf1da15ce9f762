import { msg } from '@lingui/core/macro';

export const DISK_FAILURE_MESSAGE = msg`That didn’t work. Free up some space, then try again.`;
export const UNSAVED_CHANGES_MESSAGE = msg`Your latest changes aren’t saved yet. Free up some space, then try again.`;
export const CLOUD_FAILURE_MESSAGE = msg`Couldn’t update your cloud drive. Your packs are safe on this device.`;
export const CLOUD_OFFLINE_MESSAGE = msg`Your cloud drive is offline, so you can read this pack but not change it.`;
export const CLOUD_SIGN_IN_MESSAGE = msg`Turn on iCloud Drive in your device’s settings to use it.`;

import { msg } from '@lingui/core/macro';

/** What the user agrees to, worded identically on the consent card and in Settings. */
export const USAGE_DATA_MESSAGE = msg`It shows us what gets used and what breaks. We never see your name or your packs.`;

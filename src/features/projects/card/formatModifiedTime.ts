import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const MINUTE_MS = 60_000;

/** Formats `time` as "Just now", "5 min ago", "14:05", "Yesterday", "3 Jan" or "3 Jan 2025". */
export function formatModifiedTime(i18n: I18n, time: number, now: number): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount < 1) return i18n._(msg`Just now`);
  if (minuteCount < 60) return i18n._(msg`${minuteCount} min ago`);

  const date = new Date(time);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) {
    return date.toLocaleTimeString(i18n.locale, { hour: 'numeric', minute: '2-digit' });
  }
  if (date.toDateString() === yesterday.toDateString()) return i18n._(msg`Yesterday`);
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(i18n.locale, { year, month: 'short', day: 'numeric' });
}

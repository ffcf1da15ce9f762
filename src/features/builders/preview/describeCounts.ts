import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { PreviewContent } from './useBuildPreview';

export function describeCounts(
  i18n: I18n,
  { blockCount, program: { commandCount } }: PreviewContent,
): string {
  const blocks = msg({ message: plural(blockCount, { one: '# block', other: '# blocks' }) });
  const commands = msg({ message: plural(commandCount, { one: '# command', other: '# commands' }) });
  return `${i18n._(blocks)} · ${i18n._(commands)}`;
}

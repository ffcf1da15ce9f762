import { hasError } from '../diagnostic';
import type { FixTitle, LineFix } from '../fix';
import type { LineContext } from '../lineContext';
import type { ParsedLine } from '../syntaxTree';
import { getRangeText, replaceRange, type TextRange } from '../textRange';
import { validateLine } from '../validateLine';

/** The line that fixes are proposed for. */
export interface FixTarget {
  readonly text: string;
  readonly line: ParsedLine;
  readonly context: LineContext;
}

/** Creates an automatic fix that writes `replacement` in place of `range`. */
export function createReplacement(
  { text }: FixTarget,
  range: TextRange,
  replacement: string,
  title: FixTitle = { action: 'replace', text: replacement },
): LineFix {
  return { kind: 'replaceLine', title, text: replaceRange(text, range, replacement), isAutomatic: true };
}

export function createLineReplacement(text: string, title: FixTitle): LineFix {
  return { kind: 'replaceLine', title, text, isAutomatic: true };
}

export function createInsertion(target: FixTarget, offset: number, insertion: string): LineFix {
  return createReplacement(target, { from: offset, to: offset }, insertion, {
    action: 'insert',
    text: insertion.trim(),
  });
}

/** Puts double quotes around `range`, in place of single quotes if it has them. */
export function createQuotation(target: FixTarget, range: TextRange): LineFix {
  const content = removeSingleQuotes(getRangeText(target.text, range));
  return createReplacement(target, range, JSON.stringify(content), { action: 'addQuotes' });
}

/** Removes `range`, and the spaces before it when nothing but spaces follows directly. */
export function createRemoval(target: FixTarget, range: TextRange): LineFix {
  const { text } = target;
  const isBeforeSpace = text.charAt(range.to).trim() === '';
  const from = isBeforeSpace ? text.slice(0, range.from).trimEnd().length : range.from;
  return createReplacement(target, { from, to: range.to }, '', {
    action: 'remove',
    text: getRangeText(text, range),
  });
}

/** Removes an entry of a bracketed list with its comma, or the whole list when it has no other entry. */
export function createEntryRemoval({ text }: FixTarget, range: TextRange): LineFix {
  const before = text.slice(0, range.from).trimEnd();
  const after = text.slice(range.to).trimStart();
  const title: FixTitle = { action: 'remove', text: getRangeText(text, range) };
  if (before.endsWith(',')) return createLineReplacement(before.slice(0, -1) + text.slice(range.to), title);
  if (after.startsWith(',')) return createLineReplacement(before + after.slice(1).trimStart(), title);
  if (after.startsWith(']'))
    return createLineReplacement(before.slice(0, -1).trimEnd() + after.slice(1), title);
  return createLineReplacement(replaceRange(text, range, ''), title);
}

/** Excludes a fix from "Fix all", because it guesses at the user's intent or discards their text. */
export function markAsManual(fix: LineFix): LineFix {
  return { ...fix, isAutomatic: false };
}

/** Tells whether the line has no error at all after `fix`, which confirms a guess. */
export function resolvesAllErrors({ context }: FixTarget, fix: LineFix): boolean {
  return !hasError(validateLine(fix.text, context));
}

export function removeSingleQuotes(text: string): string {
  return text.replace(/^['‘](.*)['’]$/, '$1');
}

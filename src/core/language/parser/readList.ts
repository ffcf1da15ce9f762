import { findClosingBracket } from './brackets';
import { createUnclosedError } from './createUnclosedError';
import { type LineReader, MAX_DIAGNOSTIC_COUNT } from './LineReader';

export type EntryReader<Entry, Context> = (
  reader: LineReader,
  context: Context,
  previousEntries: readonly Entry[],
) => Entry | undefined;

/**
 * Reads the comma-separated entries between the bracket at the reader's offset and its closing bracket.
 * `readEntry` reports an error before it returns undefined. After an error the rest of the list is skipped.
 */
export function readList<Entry, Context>(
  reader: LineReader,
  readEntry: EntryReader<Entry, Context>,
  context: Context,
): Entry[] {
  const { text, diagnostics } = reader;
  const openingOffset = reader.offset++;
  const closing = text[openingOffset] === '[' ? ']' : '}';
  const entries: Entry[] = [];
  if (reader.consumeSymbol(closing)) return entries;

  while (diagnostics.length < MAX_DIAGNOSTIC_COUNT) {
    const diagnosticCount = diagnostics.length;
    reader.skipSpaces();
    const entry = readEntry(reader, context, entries);
    if (entry) entries.push(entry);
    if (entry && reader.consumeSymbol(',')) {
      const to = reader.offset;
      if (!reader.consumeSymbol(closing)) continue;
      reader.reportError({ from: to - 1, to }, { code: 'trailingComma' });
    } else if (!reader.consumeSymbol(closing)) {
      skipRestOfList(reader, openingOffset, diagnostics.length > diagnosticCount);
    }
    break;
  }
  return entries;
}

function skipRestOfList(reader: LineReader, openingOffset: number, isErrorReported: boolean): void {
  const { text, diagnostics } = reader;
  const closingOffset = findClosingBracket(text, openingOffset);
  if (closingOffset !== undefined) {
    if (!isErrorReported) reader.reportMissingSymbol(',');
    reader.offset = Math.max(reader.offset, closingOffset + 1);
  } else if (!isErrorReported || diagnostics.at(-1)?.code !== 'unbalancedBrace') {
    diagnostics.push(createUnclosedError(text, { offset: openingOffset, insertionOffset: reader.offset }));
  }
}

import { compareVersions, STATE_EQUALS_VERSION } from '../../catalog';
import type { BlockStateEntry, BlockStatesNode, StringNode } from '../syntaxTree';
import type { LineReader } from './LineReader';
import { readList } from './readList';
import { readFloat, readString } from './readScalars';

/** Reads `["name"=value, …]` when a bracket is next. */
export function readBlockStates(reader: LineReader, blockName: string): BlockStatesNode | undefined {
  const from = reader.offset;
  if (reader.text[from] !== '[') return undefined;
  const entries = readList(reader, readEntry, blockName);
  return { kind: 'blockStates', from, to: reader.offset, entries };
}

function readEntry(
  reader: LineReader,
  blockName: string,
  previousEntries: readonly BlockStateEntry[],
): BlockStateEntry | undefined {
  reader.getCaretInToken()?.expectations.push({
    kind: 'stateName',
    from: reader.offset,
    blockName,
    usedNames: previousEntries.map(({ name }) => name.value),
  });
  const name = readString(reader);
  if (!name) {
    reader.reportExpectedValue({ type: 'key' });
    return undefined;
  }
  requireQuotes(reader, name);
  if (!readSeparator(reader)) return undefined;

  const from = reader.skipSpaces();
  reader.getCaretInToken()?.expectations.push({ kind: 'stateValue', from, blockName, stateName: name.value });
  const value = readFloat(reader) ?? readTextValue(reader);
  if (!value) reader.reportExpectedValue({ type: 'stateValue' });
  return value && { name, value };
}

/** Accepts either separator, and reports the one that the engine version does not select. */
function readSeparator(reader: LineReader): boolean {
  const isEqualsSign = reader.consumeSymbol('=');
  const isEqualsSignExpected = compareVersions(reader.engineVersion, STATE_EQUALS_VERSION) >= 0;
  if (!isEqualsSign && !reader.consumeSymbol(':')) {
    reader.reportMissingSymbol(isEqualsSignExpected ? '=' : ':');
    return false;
  }
  if (isEqualsSign !== isEqualsSignExpected) {
    reader.reportError(
      { from: reader.offset - 1, to: reader.offset },
      isEqualsSign ? { code: 'newSyntax', version: STATE_EQUALS_VERSION } : { code: 'oldStateSeparator' },
    );
  }
  return true;
}

function readTextValue(reader: LineReader): BlockStateEntry['value'] | undefined {
  const text = readString(reader);
  if (!text || text.isQuoted) return text;
  const word = text.value.toLowerCase();
  if (word === 'true' || word === 'false') {
    return { kind: 'boolean', from: text.from, to: text.to, value: word === 'true' };
  }
  requireQuotes(reader, text);
  return text;
}

/** Reports only the first of a run of unquoted words, since one fix quotes the whole list. */
function requireQuotes(reader: LineReader, text: StringNode): void {
  if (text.isQuoted || reader.diagnostics.at(-1)?.code === 'missingQuotes') return;
  reader.reportError(text, { code: 'missingQuotes' });
}

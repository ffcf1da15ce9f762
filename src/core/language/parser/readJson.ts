import { parse, type ParseError, printParseErrorCode } from 'jsonc-parser/lib/esm/main.js';
import { createError, type Diagnostic } from '../diagnostic';
import type { JsonNode, ValueParameter } from '../syntaxTree';
import { findClosingBracket, findUnclosedSymbol, getNestingDepth } from './brackets';
import { createUnclosedError } from './createUnclosedError';
import type { LineReader } from './LineReader';

/** jsonc-parser and the rawtext rules recurse once per level. */
export const MAX_JSON_DEPTH = 128;

/** Reads a JSON object when a brace is next. */
export function readJson(reader: LineReader, parameter: ValueParameter): JsonNode | undefined {
  const { text, offset: from } = reader;
  if (text[from] !== '{') return undefined;
  reader.offset = text.trimEnd().length;

  // A level of valid JSON takes at least two characters, so short text needs no scan.
  if (reader.offset - from > 2 * MAX_JSON_DEPTH && getNestingDepth(text, from) > MAX_JSON_DEPTH) {
    reader.reportError({ from, to: reader.offset }, { code: 'jsonTooDeep', limit: MAX_JSON_DEPTH });
    return { kind: 'json', from, to: reader.offset, value: undefined };
  }

  const value = parseStrictJson(text.slice(from)) ?? readMalformedJson(reader, parameter, from);
  return { kind: 'json', from, to: reader.offset, value };
}

function parseStrictJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Locates the error. Returns a value when the object itself is sound, as it is before a trailing comment. */
function readMalformedJson(reader: LineReader, parameter: ValueParameter, from: number): unknown {
  const { text } = reader;
  const closingOffset = findClosingBracket(text, from);
  if (closingOffset === undefined) {
    reader.offset = text.length;
    reader.caret?.expectations.push({ kind: 'json', from, parameter });
  } else {
    reader.offset = closingOffset + 1;
  }

  const unclosedSymbol = findUnclosedSymbol(text.slice(0, reader.offset), from);
  if (unclosedSymbol) {
    reader.diagnostics.push(createUnclosedError(text, unclosedSymbol));
    return undefined;
  }

  const errors: ParseError[] = [];
  const value: unknown = parse(text.slice(from, reader.offset), errors);
  // The game accepts control characters, such as a tab, inside a string.
  const error = errors.find((candidate) => printParseErrorCode(candidate.error) !== 'InvalidCharacter');
  if (!error) return value;
  reader.diagnostics.push(convertJsonError(text, from, error));
  return undefined;
}

function convertJsonError(
  text: string,
  jsonOffset: number,
  { error, offset, length }: ParseError,
): Diagnostic {
  const from = jsonOffset + offset;
  const range = { from, to: from + length };
  const previousEnd = text.slice(0, from).trimEnd().length;
  const isAtClosingBracket = /[\]}]/.test(text.charAt(from));
  if (text[previousEnd - 1] === ',' && isAtClosingBracket) {
    return createError({ from: previousEnd - 1, to: previousEnd }, { code: 'trailingComma' });
  }
  const gap = { from: previousEnd, to: previousEnd };
  switch (printParseErrorCode(error)) {
    case 'CommaExpected':
      if (isAtClosingBracket) return createError(range, { code: 'extraArgument' });
      return createError(gap, { code: 'missingSymbol', symbol: ',' });
    case 'ColonExpected':
      return createError(gap, { code: 'missingSymbol', symbol: ':' });
    case 'InvalidSymbol':
      return createError(range, {
        code: /[\w'@§]/.test(text.charAt(from)) ? 'missingQuotes' : 'invalidJson',
      });
    default:
      return createError(range, { code: 'invalidJson' });
  }
}

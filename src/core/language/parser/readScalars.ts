import type {
  BooleanNode,
  KeywordNode,
  NumberNode,
  RangeNode,
  StringNode,
  ValueParameter,
  WildcardNode,
} from '../syntaxTree';
import { findStringEnd } from './brackets';
import { createUnclosedError } from './createUnclosedError';
import { createTokenPattern, type LineReader, WORD_PATTERN } from './LineReader';

// Each reader starts at the reader's offset, and does not move when it returns undefined.

export const FLOAT_PATTERN = createTokenPattern(/[-+]?(?:\d+(?:\.\d*)?|\.\d+)/);
const INTEGER_PATTERN = createTokenPattern(/[-+]?\d+/);
const RANGE_PATTERN = createTokenPattern(/(?:! *)?(?:[-+]?\d+(?:\.\.(?:[-+]?\d+)?)?|\.\.[-+]?\d+)/);
const OPERATOR_PATTERN = /[-+*/%<>=]+/y;
const WILDCARD_PATTERN = createTokenPattern(/\*/);
/** The game reads a bare number as a number, never as a name. A lone `#` starts a comment. */
const NON_NAME_PATTERN = /^(?:[-+]?\d+(?:\.\d+)?|#+)$/;

export const readInteger = createNumberReader(INTEGER_PATTERN);
export const readFloat = createNumberReader(FLOAT_PATTERN);

function createNumberReader(pattern: RegExp): (reader: LineReader) => NumberNode | undefined {
  return (reader) => {
    const from = reader.offset;
    const token = reader.readPattern(pattern);
    if (token === '') return undefined;
    return { kind: 'number', from, to: reader.offset, value: Number(token), suffix: '' };
  };
}

/** Reads a plain integer, or a match of `suffixedPattern`: an integer and one letter. */
export function readSuffixedInteger(reader: LineReader, suffixedPattern: RegExp): NumberNode | undefined {
  const from = reader.offset;
  const token = reader.readPattern(suffixedPattern).toLowerCase();
  if (token === '') return readInteger(reader);
  return { kind: 'number', from, to: reader.offset, value: parseInt(token, 10), suffix: token.slice(-1) };
}

export function readRange(reader: LineReader): RangeNode | undefined {
  const from = reader.offset;
  const token = reader.readPattern(RANGE_PATTERN);
  if (token === '') return undefined;
  const isNegated = token[0] === '!';
  const bounds = isNegated ? token.slice(1).trimStart() : token;
  const dotsIndex = bounds.indexOf('.');
  const min = dotsIndex === 0 ? -Infinity : parseInt(bounds, 10);
  const max = dotsIndex === -1 ? min : Number(bounds.slice(dotsIndex + 2) || Infinity);
  return { kind: 'range', from, to: reader.offset, min, max, isNegated };
}

export function readWildcard(reader: LineReader): WildcardNode | undefined {
  const from = reader.offset;
  return reader.text[from] === '*' && reader.readPattern(WILDCARD_PATTERN)
    ? { kind: 'wildcard', from, to: reader.offset }
    : undefined;
}

/** Reads an operator, or a keyword inside a selector. The grammar finds a command's own keywords. */
export function readKeyword(reader: LineReader, parameter: ValueParameter): KeywordNode | undefined {
  const from = reader.offset;
  const isOperator = parameter.type === 'operator' || parameter.type === 'compareOperator';
  const word = isOperator ? reader.readPattern(OPERATOR_PATTERN) : reader.readWord().toLowerCase();
  if (parameter.keywords?.has(word)) return { kind: 'keyword', from, to: reader.offset, value: word };
  reader.offset = from;
  return undefined;
}

/** Creates the reader of one `word` of `parameter`, for a caller that has found that word at the offset. */
export function createKeywordReader(
  parameter: ValueParameter,
  word: string,
): (reader: LineReader) => KeywordNode | BooleanNode {
  const isBoolean = parameter.type === 'boolean';
  const { length } = word;
  return (reader) => {
    const from = reader.offset;
    const to = from + length;
    reader.offset = to;
    return isBoolean
      ? { kind: 'boolean', from, to, value: word === 'true' }
      : { kind: 'keyword', from, to, value: word };
  };
}

/** Reads quoted text, or a word that is not a number. */
export function readName(reader: LineReader): StringNode | undefined {
  const name = readString(reader);
  // Digits, signs and `#` sort before the letters, so most names skip the pattern.
  if (!name || name.isQuoted || name.value >= 'A' || !NON_NAME_PATTERN.test(name.value)) return name;
  reader.offset = name.from;
  return undefined;
}

/** Reads quoted text or any word. */
export function readString(reader: LineReader): StringNode | undefined {
  const from = reader.offset;
  if (reader.text[from] === '"') return readQuotedString(reader);
  const value = reader.readPattern(WORD_PATTERN);
  return value === '' ? undefined : { kind: 'string', from, to: reader.offset, value, isQuoted: false };
}

function readQuotedString(reader: LineReader): StringNode {
  const { text, offset: from } = reader;
  const closingOffset = findStringEnd(text, from);
  if (closingOffset === undefined) {
    reader.diagnostics.push(
      createUnclosedError(text, { offset: from, insertionOffset: text.trimEnd().length }),
    );
  }
  reader.offset = closingOffset === undefined ? text.length : closingOffset + 1;
  const content = text.slice(from + 1, closingOffset);
  const value = content.includes('\\') ? content.replace(/\\(["\\])/g, '$1') : content;
  return { kind: 'string', from, to: reader.offset, value, isQuoted: true };
}

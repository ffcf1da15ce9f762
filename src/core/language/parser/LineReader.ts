import type { GameVersion } from '../../catalog';
import {
  createError,
  type Diagnostic,
  type ExpectedValue,
  isUnclosedString,
  type Problem,
} from '../diagnostic';
import type { ActiveParameter, Expectation } from '../expectation';
import type { TextRange } from '../textRange';
import { findClosingBracket } from './brackets';

/** The game needs no space before `@`, `~`, `^` or a bracket, so these end a word. */
const WORD_CHARACTER = String.raw`[^\x00- \[\]{},="@~^<>!]`;
export const WORD_PATTERN = new RegExp(`${WORD_CHARACTER}+`, 'y');
const PARTIAL_TOKEN_PATTERN = new RegExp(`(?:"[^"]*|[@~^]?${WORD_CHARACTER}*|[-+*/%<>=]+)$`, 'y');
const UNEXPECTED_TOKEN_PATTERN = /"[^"]*"?|[^\s,\]}]+/y;
export const SPACE_CODE = 32;

/** Recovery from an error scans the rest of the line, so this limit keeps parsing linear. */
export const MAX_DIAGNOSTIC_COUNT = 20;

export interface CaretContext {
  readonly expectations: Expectation[];
  readonly activeParameters: ActiveParameter[];
}

/** A cursor over one line, with the diagnostics found so far. */
export class LineReader {
  offset = 0;
  readonly diagnostics: Diagnostic[] = [];

  /** `caret` is set only when the text ends at the caret, and receives what is expected there. */
  constructor(
    readonly text: string,
    readonly engineVersion: GameVersion,
    readonly caret?: CaretContext,
  ) {}

  /** Moves past spaces, tabs and control characters, and returns the new offset. */
  skipSpaces(): number {
    const { text } = this;
    const { length } = text;
    let { offset } = this;
    // A `charCodeAt` past the end would keep a JIT from inlining it.
    while (offset < length && text.charCodeAt(offset) <= SPACE_CODE) offset++;
    this.offset = offset;
    return offset;
  }

  /** Moves past `symbol` and the spaces before it. Does not move when another character is next. */
  consumeSymbol(symbol: string): boolean {
    const { text } = this;
    let { offset } = this;
    let character = text[offset];
    while (character !== symbol) {
      if (character !== ' ' && character !== '\t') return false;
      character = text[++offset];
    }
    this.offset = offset + 1;
    return true;
  }

  /** Moves past a match of the sticky `pattern` and returns it. Returns an empty string without a match. */
  readPattern(pattern: RegExp): string {
    const { text, offset: from } = this;
    pattern.lastIndex = from;
    if (!pattern.test(text)) return '';
    const to = pattern.lastIndex;
    this.offset = to;
    return text.slice(from, to);
  }

  readWord(): string {
    return this.readPattern(WORD_PATTERN);
  }

  peekWord(): string {
    const word = this.readWord();
    this.offset -= word.length;
    return word;
  }

  /** Returns the caret context when at most one unfinished token lies between the offset and the caret. */
  getCaretInToken(): CaretContext | undefined {
    if (!this.caret) return undefined;
    PARTIAL_TOKEN_PATTERN.lastIndex = this.offset;
    return PARTIAL_TOKEN_PATTERN.test(this.text) ? this.caret : undefined;
  }

  isAfterSpace(): boolean {
    return this.text.charCodeAt(this.offset - 1) <= SPACE_CODE;
  }

  reportError(range: TextRange, problem: Problem): void {
    // An unclosed string takes the rest of the line, so whatever seems missing after it is inside it.
    if (!this.diagnostics.some(isUnclosedString)) this.diagnostics.push(createError(range, problem));
  }

  /** Reports that the next token is absent or is not `expected`, and moves past it. */
  reportExpectedValue(expected: ExpectedValue): void {
    const from = this.skipSpaces();
    const code = this.readPattern(UNEXPECTED_TOKEN_PATTERN) === '' ? 'missingArgument' : 'invalidArgument';
    const closingOffset = /[[{]/.test(this.text.charAt(from))
      ? findClosingBracket(this.text, from)
      : undefined;
    if (closingOffset !== undefined) this.offset = closingOffset + 1;
    this.reportError({ from, to: this.offset }, { code, expected });
  }

  reportMissingSymbol(symbol: string): void {
    this.reportError({ from: this.offset, to: this.offset }, { code: 'missingSymbol', symbol });
  }
}

/** Creates a sticky pattern that matches `source` only when no word character follows. */
export function createTokenPattern(source: RegExp): RegExp {
  return new RegExp(`(?:${source.source})(?!${WORD_CHARACTER})`, 'y');
}

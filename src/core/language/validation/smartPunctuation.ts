import type { GameVersion } from '../../catalog';
import { createError, createWarning, type Diagnostic, hasError } from '../diagnostic';
import { parseLine } from '../parseLine';
import { MAX_LINE_LENGTH } from '../parser/readLine';
import type { ParsedLine } from '../syntaxTree';
import type { LineCheck } from './LineCheck';

/** Curly quotes, dashes, the ellipsis, unusual spaces, and the full-width symbols of East Asian keyboards. */
const SMART_CHARACTER_PATTERN = /[“”„«»‐-—−…˜ˆ【】\u00a0\u200b\u202f\u3000\ufeff\uff01-\uff5e]/;
const SMART_CHARACTERS_PATTERN = new RegExp(SMART_CHARACTER_PATTERN, 'g');
const NON_NAME_CHARACTER_PATTERN = /[“”„«»＂＠]/;

/** Replacements that Unicode normalization does not give. */
const PLAIN_FORMS = new Map([
  // A keyboard turns three dots into an ellipsis. Commands use dots only for ranges, which have two.
  ['…', '..'],
  ['˜', '~'],
  ['ˆ', '^'],
  ['【', '['],
  ['】', ']'],
]);

/**
 * Two ways to find the strings of a line, whose contents must not change. The first trusts straight quotes, so
 * it keeps curly quotes inside them. The second also closes a straight quote with a curly one.
 */
const STRING_PATTERNS = [
  /("[^"\\]*(?:\\.[^"\\]*)*"?|[“”„«»＂][^"“”«»＂]*["“”«»＂]?)/,
  /(["“”„«»＂][^"“”«»＂\\]*(?:\\.[^"“”«»＂\\]*)*["“”«»＂]?)/,
];

/** Reports the first character that a phone keyboard substituted for command syntax. */
export function findSmartPunctuation({
  text,
  engineVersion,
  diagnostics,
}: LineCheck): Diagnostic | undefined {
  if (!SMART_CHARACTER_PATTERN.test(text) || text.length > MAX_LINE_LENGTH) return undefined;
  const plainText = replaceSmartPunctuation(text, engineVersion);
  if (plainText === text) return undefined;

  let from = 0;
  while (text[from] === plainText[from]) from++;
  const range = { from, to: from + 1 };
  const character = text.charAt(from);
  if (hasError(diagnostics)) return createError(range, { code: 'smartPunctuation', character });
  // In a line that loads, the character is part of a name. Only a quote or `＠` is unlikely to be meant so.
  return NON_NAME_CHARACTER_PATTERN.test(character)
    ? createWarning(range, { code: 'smartPunctuation', character })
    : undefined;
}

/** Replaces smart punctuation with its ASCII form, except in strings, messages and comments. */
export function replaceSmartPunctuation(text: string, engineVersion: GameVersion): string {
  const candidates = STRING_PATTERNS.map((stringPattern) => {
    const plainText = convertCode(text, stringPattern);
    const line = parseLine(plainText, engineVersion);
    return { text: restoreFreeText(text, plainText, line), canParse: !hasError(line.diagnostics) };
  });
  return (candidates.find(({ canParse }) => canParse) ?? candidates[0])?.text ?? text;
}

/** Gives the message or comment of `plainLine`, the parse of `plainText`, its original characters back. */
function restoreFreeText(text: string, plainText: string, plainLine: ParsedLine): string {
  const lastValue = plainLine.command?.arguments.at(-1)?.value;
  const freeText = lastValue?.kind === 'message' ? lastValue : plainLine.comment;
  if (!freeText) return plainText;
  let offset = 0;
  for (let plainOffset = 0; plainOffset < freeText.from; offset++) {
    plainOffset += text[offset] === plainText[plainOffset] ? 1 : convertCharacter(text.charAt(offset)).length;
  }
  return plainText.slice(0, freeText.from) + text.slice(offset);
}

function convertCode(code: string, stringPattern: RegExp): string {
  // Splitting on a capturing pattern leaves the strings at the odd indexes.
  return code
    .split(stringPattern)
    .map((part, index) =>
      index % 2 === 1 ? convertDelimiters(part) : part.replace(SMART_CHARACTERS_PATTERN, convertCharacter),
    )
    .join('');
}

function convertDelimiters(quotedText: string): string {
  return quotedText.replace(/^.|[“”«»＂]$/g, '"');
}

function convertCharacter(character: string): string {
  if (/[‐-—−]/.test(character)) return '-';
  if (/[\u200b\ufeff]/.test(character)) return '';
  return PLAIN_FORMS.get(character) ?? character.normalize('NFKC');
}

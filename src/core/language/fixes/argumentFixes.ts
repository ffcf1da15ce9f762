import { normalizeIdentifier } from '../../catalog';
import type { ExpectedValue } from '../diagnostic';
import type { LineFix } from '../fix';
import { getRangeText, type TextRange } from '../textRange';
import { proposeRawtext } from './jsonFixes';
import {
  createInsertion,
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import { listAllowedCommandNames, proposeJoinedWords, proposeSimilarNames } from './nameFixes';
import { proposeRearrangements } from './proposeRearrangements';
import { proposeRanges } from './rangeFixes';
import { KEYWORD_SYNONYMS } from './synonyms';

const MAX_LISTED_KEYWORD_COUNT = 4;
const KEYWORD_TYPES: readonly ExpectedValue['type'][] = ['keyword', 'boolean'];

/** The game shows enchantment levels in these numerals. */
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];

/** Proposes fixes for the token in `range`, which is absent or is not what was `expected`. */
export function proposeArgumentFixes(
  target: FixTarget,
  range: TextRange,
  expected: ExpectedValue,
): LineFix[] {
  const keywords = expected.keywords ?? [];
  // Where a name or a number is expected first, a keyword of another overload is an unlikely intent.
  const isListable = KEYWORD_TYPES.includes(expected.type) && keywords.length <= MAX_LISTED_KEYWORD_COUNT;
  const listedKeywords = isListable ? keywords : [];
  if (range.from === range.to) return proposeMissingKeywords(target, range.from, listedKeywords);
  if (expected.type === 'rawtext') return proposeRawtext(target, range.from);
  const fixes = [
    ...proposeRanges(target, range, expected),
    ...(expected.type === 'integer' ? proposeDigits(target, range) : []),
    ...proposeKeywords(target, range, keywords),
    ...proposeRearrangements(target, range),
  ];
  if (fixes.length > 0) return fixes;

  const insertions = proposeSkippedArguments(target, range, keywords);
  const replacements = listedKeywords
    .map((keyword) => markAsManual(createReplacement(target, range, keyword)))
    .filter((fix) => resolvesAllErrors(target, fix));
  return listedKeywords.length === 1 ? [...replacements, ...insertions] : [...insertions, ...replacements];
}

export function proposeExtraArgumentFixes(target: FixTarget, range: TextRange): LineFix[] {
  const removal = createRemoval(target, range);
  const isStrayBracket = /^[\]}]+$/.test(getRangeText(target.text, range));
  return [...proposeRearrangements(target, range), isStrayBracket ? removal : markAsManual(removal)];
}

function proposeDigits(target: FixTarget, range: TextRange): LineFix[] {
  const number = ROMAN_NUMERALS.indexOf(getRangeText(target.text, range).toUpperCase()) + 1;
  return number > 0 ? [markAsManual(createReplacement(target, range, String(number)))] : [];
}

function proposeKeywords(target: FixTarget, range: TextRange, keywords: readonly string[]): LineFix[] {
  const word = normalizeIdentifier(getRangeText(target.text, range));
  const synonym = KEYWORD_SYNONYMS.get(word);
  if (synonym && keywords.includes(synonym)) return [createReplacement(target, range, synonym)];
  if (!/^\w/.test(word) || keywords.length === 0) return [];
  const fixes = [
    ...proposeJoinedWords(target, range.from),
    ...proposeSimilarNames(target, range, word, keywords),
  ];
  if (fixes.length > 0 || !keywords.includes('run')) return fixes;
  return proposeSimilarNames(target, range, word, listAllowedCommandNames(), (name) => `run ${name}`);
}

function proposeMissingKeywords(target: FixTarget, offset: number, keywords: readonly string[]): LineFix[] {
  const space = /[\s=]/.test(target.text.charAt(offset - 1)) ? '' : ' ';
  const fixes = keywords.map((keyword) => createInsertion(target, offset, space + keyword));
  return fixes.length === 1 ? fixes : fixes.map(markAsManual);
}

/** Inserts a keyword, a target or the usual numbers before a token that would then be valid. */
function proposeSkippedArguments(
  target: FixTarget,
  range: TextRange,
  keywords: readonly string[],
): LineFix[] {
  if (target.text[range.from - 1] !== ' ') return [];
  const fixes = [...keywords, '@s', '0', '1 0', '~ ~ ~']
    .map((insertion) => markAsManual(createInsertion(target, range.from, `${insertion} `)))
    .filter((fix) => resolvesAllErrors(target, fix));
  return fixes.length > MAX_LISTED_KEYWORD_COUNT ? [] : fixes;
}

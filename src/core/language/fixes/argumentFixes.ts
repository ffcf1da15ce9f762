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
import { listAllowedCommandNames, proposeSimilarNames } from './nameFixes';
import { proposeRearrangements } from './proposeRearrangements';
import { proposeRanges } from './rangeFixes';

const MAX_LISTED_KEYWORD_COUNT = 4;

const KEYWORD_SYNONYMS = new Map([
  ['yes', 'true'],
  ['on', 'true'],
  ['1', 'true'],
  ['no', 'false'],
  ['off', 'false'],
  ['0', 'false'],
  ['sun', 'clear'],
  ['sunny', 'clear'],
  ['storm', 'thunder'],
  ['true', 'enabled'],
  ['false', 'disabled'],
  ['==', '='],
  ['=>', '>='],
  ['=<', '<='],
  ['end', 'the_end'],
  ['the_nether', 'nether'],
]);

/** Proposes fixes for the token in `range`, which is absent or is not what was `expected`. */
export function proposeArgumentFixes(
  target: FixTarget,
  range: TextRange,
  expected: ExpectedValue,
): LineFix[] {
  const keywords = expected.keywords ?? [];
  if (range.from === range.to) return proposeMissingKeywords(target, range.from, keywords);
  if (expected.type === 'rawtext') return proposeRawtext(target, range.from);
  const fixes = [
    ...proposeRanges(target, range, expected),
    ...proposeKeywords(target, range, keywords),
    ...proposeRearrangements(target, range),
  ];
  if (fixes.length > 0) return fixes;

  const listedKeywords = keywords.length > MAX_LISTED_KEYWORD_COUNT ? [] : keywords;
  const replacements = listedKeywords.map((keyword) =>
    markAsManual(createReplacement(target, range, keyword)),
  );
  return [
    ...replacements.filter((fix) => resolvesAllErrors(target, fix)),
    ...proposeSkippedArguments(target, range, keywords),
  ];
}

export function proposeExtraArgumentFixes(target: FixTarget, range: TextRange): LineFix[] {
  const removal = createRemoval(target, range);
  const isStrayBracket = /^[\]}]+$/.test(getRangeText(target.text, range));
  return [...proposeRearrangements(target, range), isStrayBracket ? removal : markAsManual(removal)];
}

function proposeKeywords(target: FixTarget, range: TextRange, keywords: readonly string[]): LineFix[] {
  const word = normalizeIdentifier(getRangeText(target.text, range));
  const synonym = KEYWORD_SYNONYMS.get(word);
  if (synonym && keywords.includes(synonym)) return [createReplacement(target, range, synonym)];
  if (!/^\w/.test(word)) return [];
  const fixes = proposeSimilarNames(target, range, word, keywords);
  if (fixes.length > 0 || !keywords.includes('run')) return fixes;
  return proposeSimilarNames(target, range, word, listAllowedCommandNames(), (name) => `run ${name}`);
}

function proposeMissingKeywords(target: FixTarget, offset: number, keywords: readonly string[]): LineFix[] {
  if (keywords.length > MAX_LISTED_KEYWORD_COUNT) return [];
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
  const fixes = [...keywords, '@s', '0', '1 0', '~ ~ ~']
    .map((insertion) => markAsManual(createInsertion(target, range.from, `${insertion} `)))
    .filter((fix) => resolvesAllErrors(target, fix));
  return fixes.length > MAX_LISTED_KEYWORD_COUNT ? [] : fixes;
}

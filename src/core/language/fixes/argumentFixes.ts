import { normalizeIdentifier } from '../../catalog';
import type { ExpectedValue } from '../diagnostic';
import type { LineFix } from '../fix';
import { listCommandNodes } from '../forEachArgument';
import type { Argument } from '../syntaxTree';
import { getRangeText, type TextRange } from '../textRange';
import { proposeRawtext } from './jsonFixes';
import {
  createInsertion,
  createQuotation,
  createRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import { proposeJoinedWords, proposeSimilarNames } from './nameFixes';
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
    ...proposeSkippedArguments(target, range, keywords),
  ];
  if (fixes.length > 0 || keywords.length > MAX_LISTED_KEYWORD_COUNT) return fixes;
  return keywords.map((keyword) => markAsManual(createReplacement(target, range, keyword)));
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
  return proposeSimilarNames(target, range, word, keywords);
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

/** Joins, swaps or quotes the token and the argument before it, where that makes the line valid. */
function proposeRearrangements(target: FixTarget, range: TextRange): LineFix[] {
  const { text } = target;
  const token = getRangeText(text, range);
  const guesses = /^[-+\d.]+$/.test(token) ? [createQuotation(target, range)] : [];
  const previous = findPreviousArgument(target, range.from);
  if (previous) {
    const bothTokens = { from: previous.value.from, to: range.to };
    const swappedText = `${token} ${getRangeText(text, previous.value)}`;
    guesses.unshift(createReplacement(target, bothTokens, swappedText, { action: 'swapArguments' }));
    const isFreeName =
      previous.value.kind === 'string' && !previous.value.isQuoted && !previous.parameter.registry;
    if (isFreeName && /^[^"@[\]{}]+$/.test(token)) guesses.push(createQuotation(target, bothTokens));
  }
  return [
    ...(previous?.parameter.registry ? proposeJoinedWords(target, previous.value.from) : []),
    ...guesses.filter((fix) => resolvesAllErrors(target, fix)).map(markAsManual),
  ];
}

/** Returns the last argument that was parsed, when only spaces lie between it and `offset`. */
function findPreviousArgument({ text, line }: FixTarget, offset: number): Argument | undefined {
  const argument = listCommandNodes(line).at(-1)?.arguments.at(-1);
  return argument && /^ +$/.test(text.slice(argument.value.to, offset)) ? argument : undefined;
}

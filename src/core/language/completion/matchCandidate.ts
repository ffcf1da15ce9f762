import type { Candidate } from './candidate';

/** Best first. Each example finds `diamond_sword`. */
export const MATCH_QUALITIES = [
  'exact',
  'prefix', // dia
  'wordPrefix', // swo
  'alias',
  'abbreviation', // diasw
  'substring', // mond
  'subsequence', // dmnd
] as const;

export interface LabelMatch {
  readonly quality: (typeof MATCH_QUALITIES)[number];
  /** The matched characters of the label. */
  readonly indexes: readonly number[];
}

const WORD_SEPARATORS = '_.:/- @#';
const EMPTY_QUERY_MATCH: LabelMatch = { quality: 'prefix', indexes: [] };
const ALIAS_MATCH: LabelMatch = { quality: 'alias', indexes: [] };

/** `query` is in lower case. */
export function matchCandidate({ label, kind, aliases }: Candidate, query: string): LabelMatch | undefined {
  if (query === '') return EMPTY_QUERY_MATCH;
  const text = label.toLowerCase();
  if (text.startsWith(query)) {
    // The pack's names include the half-typed one at the caret, which must not outrank the name that is meant.
    const isExact = text === query && kind !== 'objective' && kind !== 'tag';
    return createRangeMatch(isExact ? 'exact' : 'prefix', 0, query.length);
  }
  // `~1` is a coordinate of its own, not a part of `~ ~1 ~`.
  if (kind === 'value') return undefined;

  const wordIndex = findWordStartingWith(text, query, 0);
  if (wordIndex >= 0) return createRangeMatch('wordPrefix', wordIndex, query.length);
  if (aliases?.some((alias) => alias.startsWith(query))) return ALIAS_MATCH;

  const substringIndex = text.indexOf(query);
  const substringMatch =
    substringIndex < 0 ? undefined : createRangeMatch('substring', substringIndex, query.length);
  // Scattered letters occur in almost any title.
  if (kind === 'snippet') return substringMatch;
  return matchAbbreviation(text, query) ?? substringMatch ?? matchSubsequence(text, query);
}

/** Each character continues the current word or starts a later one. */
function matchAbbreviation(text: string, query: string): LabelMatch | undefined {
  const indexes = matchCharacters(text, query, (character, fromIndex) =>
    text[fromIndex] === character ? fromIndex : findWordStartingWith(text, character, fromIndex),
  );
  return indexes && { quality: 'abbreviation', indexes };
}

/** The first character starts a word, and the others follow in order. */
function matchSubsequence(text: string, query: string): LabelMatch | undefined {
  const indexes = matchCharacters(text, query, (character, fromIndex) =>
    fromIndex === 0 ? findWordStartingWith(text, character, 0) : text.indexOf(character, fromIndex),
  );
  return indexes && { quality: 'subsequence', indexes };
}

function matchCharacters(
  text: string,
  query: string,
  findCharacter: (character: string, fromIndex: number) => number,
): number[] | undefined {
  if (query.length > text.length) return undefined;
  const indexes: number[] = [];
  let textIndex = -1;
  for (let queryIndex = 0; queryIndex < query.length; queryIndex++) {
    textIndex = findCharacter(query.charAt(queryIndex), textIndex + 1);
    if (textIndex < 0) return undefined;
    indexes.push(textIndex);
  }
  return indexes;
}

function findWordStartingWith(text: string, prefix: string, fromIndex: number): number {
  let index = text.indexOf(prefix, fromIndex);
  while (index > 0 && !WORD_SEPARATORS.includes(text.charAt(index - 1)))
    index = text.indexOf(prefix, index + 1);
  return index;
}

function createRangeMatch(quality: LabelMatch['quality'], startIndex: number, length: number): LabelMatch {
  const indexes: number[] = [];
  for (let index = startIndex; index < startIndex + length; index++) indexes.push(index);
  return { quality, indexes };
}

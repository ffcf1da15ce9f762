import { distance } from 'fastest-levenshtein';

const MAX_RESULT_COUNT = 3;
const MAX_EDIT_COUNT = 3;
const MIN_SUBSTRING_LENGTH = 4;

export interface SimilarName {
  readonly name: string;
  /** The number of typing mistakes. Infinity when the names merely share words or one contains the other. */
  readonly editCount: number;
}

/** Returns the few `candidates` that `typedName` most likely stands for, best first. Ignores letter case. */
export function findSimilarNames(typedName: string, candidates: readonly string[]): SimilarName[] {
  const typed = typedName.toLowerCase();
  const reorderedName = findReorderedName(typed, candidates);
  if (reorderedName !== undefined) return [{ name: reorderedName, editCount: Infinity }];

  const maxEditCount = Math.min(MAX_EDIT_COUNT, Math.floor((typed.length + 1) / 3));
  const misspellings = candidates
    .filter((name) => Math.abs(name.length - typed.length) <= maxEditCount)
    .map((name) => ({ name, editCount: countEdits(typed, name.toLowerCase()) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((first, second) => first.editCount - second.editCount);
  if (misspellings.length > 0) return misspellings.slice(0, MAX_RESULT_COUNT);

  return candidates
    .filter((name) => containsName(name.toLowerCase(), typed) || containsName(typed, name.toLowerCase()))
    .sort((first, second) => Math.abs(first.length - typed.length) - Math.abs(second.length - typed.length))
    .slice(0, MAX_RESULT_COUNT)
    .map((name) => ({ name, editCount: Infinity }));
}

/** Finds the name with the same words in another order: `gold_block` for `block_of_gold`. */
function findReorderedName(typed: string, candidates: readonly string[]): string | undefined {
  if (!typed.includes('_')) return undefined;
  const sortedName = sortWords(typed.replace('_of_', '_'));
  return candidates.find(
    (name) => name.length === sortedName.length && name !== typed && sortWords(name) === sortedName,
  );
}

function sortWords(name: string): string {
  return name.split('_').sort().join('_');
}

/** The Levenshtein distance, except that two swapped letters count as one edit. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second) ? 1 : editCount;
}

export function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function containsName(text: string, name: string): boolean {
  return name.length >= MIN_SUBSTRING_LENGTH && text.includes(name);
}

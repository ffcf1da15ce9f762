import { listCommandLines } from './codeLines';

/**
 * Returns the start of the first solution line that `code` lacks: the words that the learner already has,
 * then `wordCount` more. An ellipsis stands for the rest.
 */
export function getSolutionPrefix(solution: string, code: string, wordCount: number): string {
  const attemptLines = listCommandLines(code).map(splitWords);
  const solutionLines = listCommandLines(solution).map(splitWords);
  const countKnownWords = (words: readonly string[]): number =>
    Math.max(0, ...attemptLines.map((attemptWords) => countCommonWords(words, attemptWords)));

  const words = solutionLines.find((line) => countKnownWords(line) < line.length);
  if (words === undefined) return solution;
  const prefix = words.slice(0, countKnownWords(words) + wordCount);
  return prefix.length < words.length ? `${prefix.join(' ')} …` : prefix.join(' ');
}

function splitWords(line: string): string[] {
  return line.trim().split(/\s+/);
}

function countCommonWords(expectedWords: readonly string[], actualWords: readonly string[]): number {
  const mismatchIndex = expectedWords.findIndex((word, wordIndex) => word !== actualWords[wordIndex]);
  return mismatchIndex === -1 ? expectedWords.length : mismatchIndex;
}

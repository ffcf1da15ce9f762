import escapeStringRegexp from 'escape-string-regexp';
import type { FileChange } from '../pack/packFiles';
import type { SourceFile } from '../pack/packSource';
import type { Task } from '../scheduler';
import { readTextFiles, type PackReader } from './PackReader';

export const MAX_MATCH_COUNT = 1000;

export interface SearchQuery {
  /** Plain text on one line. */
  readonly text: string;
  readonly isCaseSensitive: boolean;
}

export interface SearchMatch {
  readonly path: string;
  /** Starts at 1. */
  readonly line: number;
  readonly from: number;
  readonly to: number;
}

/** Returns the first MAX_MATCH_COUNT matches in the pack's text files. */
export function* searchPack(pack: PackReader, query: SearchQuery): Task<SearchMatch[]> {
  const matches: SearchMatch[] = [];
  if (query.text === '') return matches;
  const pattern = createPattern(query);
  for (const file of readTextFiles(pack)) {
    for (const match of searchFile(file, pattern)) {
      matches.push(match);
      if (matches.length === MAX_MATCH_COUNT) return matches;
    }
    yield;
  }
  return matches;
}

/** Replaces every match, including those beyond MAX_MATCH_COUNT. */
export function* planReplacement(
  pack: PackReader,
  query: SearchQuery,
  replacement: string,
): Task<FileChange[]> {
  const changes: FileChange[] = [];
  if (query.text === '') return changes;
  const pattern = createPattern(query);
  for (const file of readTextFiles(pack)) {
    // A callback keeps `$&` in the replacement literal.
    const text = file.text.replace(pattern, () => replacement);
    if (text !== file.text) changes.push({ kind: 'writeText', path: file.path, text });
    yield;
  }
  return changes;
}

function createPattern({ text, isCaseSensitive }: SearchQuery): RegExp {
  return new RegExp(escapeStringRegexp(text), isCaseSensitive ? 'g' : 'gi');
}

function* searchFile({ path, text }: SourceFile, pattern: RegExp): Generator<SearchMatch> {
  let line = 1;
  let lineStart = 0;
  let lineEnd = text.indexOf('\n');
  for (const match of text.matchAll(pattern)) {
    while (lineEnd !== -1 && lineEnd < match.index) {
      line++;
      lineStart = lineEnd + 1;
      lineEnd = text.indexOf('\n', lineStart);
    }
    const from = match.index - lineStart;
    yield { path, line, from, to: from + match[0].length };
  }
}

import { normalizeIdentifier } from '../../catalog';
import { findWordEnd } from '../findWordEnd';
import { parsePrefix } from '../parsePrefix';
import type { Completion, CompletionContext, CompletionResult } from './completion';
import { createCompletion } from './createCompletion';
import { getCandidateGroup } from './getCandidateGroup';
import { rankCandidates } from './rankCandidates';

const MAX_COMPLETION_COUNT = 50;

/** Returns what may be typed at `offset` in one line, best first. */
export function getCompletions(
  lineText: string,
  offset: number,
  context: CompletionContext,
): CompletionResult {
  const { expectations, activeParameters } = parsePrefix(lineText.slice(0, offset), context.engineVersion);
  const request = { lineText, offset, context, activeParameters };
  const groups = expectations.map((expectation) => getCandidateGroup(expectation, request));

  const from = groups.at(-1)?.from ?? offset;
  const typedText = lineText.slice(from, offset);
  const to = findTokenEnd(lineText, offset, typedText);
  const followingText = lineText.slice(to);
  const matches = rankCandidates(
    groups.filter((group) => group.from === from),
    normalizeIdentifier(typedText.replace(/^"/, '')),
    context.engineVersion,
  );

  // Several overloads may offer the same candidate.
  const itemsByLabel = new Map<string, Completion>();
  for (const match of matches) {
    if (itemsByLabel.size === MAX_COMPLETION_COUNT) break;
    if (itemsByLabel.has(match.candidate.label)) continue;
    itemsByLabel.set(match.candidate.label, createCompletion(match, followingText));
  }
  const items = [...itemsByLabel.values()];
  const isAlreadyTyped = items.every(({ insertText }) => insertText === lineText.slice(from, to));
  return { from, to, items: isAlreadyTyped ? [] : items };
}

/** A completion replaces the whole token that the caret is in, with the closing quote of a string. */
function findTokenEnd(lineText: string, offset: number, typedText: string): number {
  if (typedText === '') return offset;
  const wordEnd = findWordEnd(lineText, offset);
  return typedText.startsWith('"') && lineText[wordEnd] === '"' ? wordEnd + 1 : wordEnd;
}

import { formatVersion } from '../../catalog';
import type { Completion } from './completion';
import type { CandidateMatch } from './rankCandidates';

/** `followingText` is the rest of the line after the token that the completion replaces. */
export function createCompletion(match: CandidateMatch, followingText: string): Completion {
  const { candidate, group, matchedIndexes, requiredVersion } = match;
  const { label, kind, suffix = group.suffix ?? '', closing = '' } = candidate;
  const text = group.isQuoted ? JSON.stringify(label) : (candidate.text ?? label);
  const detail = requiredVersion ? `${formatVersion(requiredVersion)}+` : candidate.detail;
  const completion = { label, kind, matchedIndexes, detail, insertText: text };

  if (suffix === '' || followingText[0] === suffix[0]) return completion;
  const caretOffset = closing === '' ? undefined : text.length + suffix.length;
  return { ...completion, insertText: text + suffix + closing, caretOffset };
}

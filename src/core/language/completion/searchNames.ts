import { DEFAULT_ENGINE_VERSION } from '../../catalog';
import type { Candidate } from './candidate';
import { rankCandidates } from './rankCandidates';

export interface NameMatch {
  readonly name: string;
  readonly matchedIndexes: readonly number[];
}

/** Filters and ranks any names as completion does. An empty `query` keeps every name, in order. */
export function searchNames(names: readonly string[], query: string): NameMatch[] {
  const candidates = names.map((label): Candidate => ({ label, kind: 'identifier' }));
  return rankCandidates([{ from: 0, candidates }], query, DEFAULT_ENGINE_VERSION).map(
    ({ candidate, matchedIndexes }) => ({ name: candidate.label, matchedIndexes }),
  );
}

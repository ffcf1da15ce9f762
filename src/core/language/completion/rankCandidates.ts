import { compareVersions, type GameVersion } from '../../catalog';
import type { Candidate, CandidateGroup } from './candidate';
import { MATCH_QUALITIES, matchCandidate } from './matchCandidate';

export interface CandidateMatch {
  readonly candidate: Candidate;
  readonly group: CandidateGroup;
  readonly matchedIndexes: readonly number[];
  /** Set when the candidate is newer than the pack's engine version. */
  readonly requiredVersion: GameVersion | undefined;
}

/**
 * Returns the candidates that match `query`, by the quality of the match. Within one quality they keep their
 * order, except that those which need a newer engine version come last.
 */
export function rankCandidates(
  groups: readonly CandidateGroup[],
  query: string,
  engineVersion: GameVersion,
): CandidateMatch[] {
  const lowerCaseQuery = query.toLowerCase();
  const matchesByRank = Array.from({ length: 2 * MATCH_QUALITIES.length }, (): CandidateMatch[] => []);
  for (const group of groups) {
    for (const candidate of group.candidates) {
      const match = matchCandidate(candidate, lowerCaseQuery);
      if (match === undefined) continue;
      const { since } = candidate;
      const requiredVersion = since && compareVersions(since, engineVersion) > 0 ? since : undefined;
      const rank = 2 * MATCH_QUALITIES.indexOf(match.quality) + (requiredVersion ? 1 : 0);
      matchesByRank[rank]?.push({ candidate, group, matchedIndexes: match.indexes, requiredVersion });
    }
  }
  return matchesByRank.flat();
}

import { formatName } from '../../symbols/formatName';
import type { Candidate } from '../candidate';
import type { CompletionKind } from '../completion';

const candidatesByNames = new WeakMap<readonly string[], readonly Candidate[]>();

/** Lists the pack's functions, objectives, tags or fake players. `names` is one array of the context. */
export function listSymbolCandidates(names: readonly string[], kind: CompletionKind): readonly Candidate[] {
  const candidates =
    candidatesByNames.get(names) ?? names.map((label) => ({ label, kind, text: formatName(label) }));
  candidatesByNames.set(names, candidates);
  return candidates;
}

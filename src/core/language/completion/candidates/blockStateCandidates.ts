import {
  type BlockStateDefinition,
  type GameVersion,
  getBlockStates,
  getStateSeparator,
  normalizeIdentifier,
  resolveBlock,
} from '../../../catalog';
import type { Expectation } from '../../expectation';
import type { ValueNode } from '../../syntaxTree';
import { type Candidate, type CandidateGroup, splitAtCaret } from '../candidate';

/** The game derives these states from the neighbouring blocks. */
const DERIVED_STATE_PATTERN = /^minecraft:(corner|connection_)/;

/** Offers the brackets after a block that has states. */
export function listStateListCandidates(block: ValueNode | undefined): Candidate[] {
  const states = block?.kind === 'block' ? listOfferedStates(block.name) : [];
  if (states.length === 0) return [];
  const detail = states.map(({ name }) => name).join(', ');
  return [{ label: '[…]', kind: 'property', text: '', detail, ...splitAtCaret('[|]') }];
}

export function getStateNameGroup(
  { from, blockName, usedNames }: Extract<Expectation, { kind: 'stateName' }>,
  engineVersion: GameVersion,
): CandidateGroup {
  const candidates = listOfferedStates(blockName)
    .filter(({ name }) => !usedNames.includes(name))
    .map((state): Candidate => ({ label: state.name, kind: 'property', detail: formatValues(state) }));
  const suffix = getStateSeparator(engineVersion);
  return { from, candidates, suffix, isQuoted: true };
}

export function getStateValueGroup({
  from,
  blockName,
  stateName,
}: Extract<Expectation, { kind: 'stateValue' }>): CandidateGroup {
  const values = getBlockStates(normalizeIdentifier(blockName))?.get(stateName)?.values ?? [];
  const candidates = values.map((value): Candidate => ({ label: String(value), kind: 'value' }));
  return { from, candidates, isQuoted: typeof values[0] === 'string' };
}

/** Legacy states are offered only after a legacy name, such as `wool`. */
function listOfferedStates(blockName: string): BlockStateDefinition[] {
  const id = normalizeIdentifier(blockName);
  const isLegacyName = resolveBlock(id)?.id !== id;
  return [...(getBlockStates(id)?.values() ?? [])].filter(
    ({ name, isLegacy }) => (isLegacyName || !isLegacy) && !DERIVED_STATE_PATTERN.test(name),
  );
}

function formatValues({ values }: BlockStateDefinition): string {
  return typeof values[0] === 'number' ? `${values[0]}..${values.at(-1)}` : values.join('|');
}

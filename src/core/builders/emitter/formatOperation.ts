import type { Block } from '../../catalog/block';
import { DEFAULT_ENGINE_VERSION } from '../../catalog/gameVersion';
import { getBoxVolume, type Box, type Vector3 } from '../../geometry/box';
import { formatBlockStates } from '../../language/fixes/formatBlockStates';
import type { FillOperation, Operation } from '../Blueprint';

/** Blocks that were renamed after 1.21.0. Every release accepts the earlier name. */
const EARLIER_BLOCK_NAMES = new Map([['stone_bricks', 'stonebrick']]);

export function formatOperation(operation: Operation): string {
  switch (operation.kind) {
    case 'fill':
      return formatFill(operation);
    case 'clone':
      return `clone ${formatBox(operation.sourceBox)} ${formatPosition(operation.box.min)}`;
    case 'command':
      return operation.text;
  }
}

/** Formats relative coordinates, such as `~2 ~ ~-1`. */
export function formatPosition({ x, y, z }: Vector3): string {
  return `~${x || ''} ~${y || ''} ~${z || ''}`;
}

export function formatBox({ min, max }: Box): string {
  return `${formatPosition(min)} ${formatPosition(max)}`;
}

function formatFill({ box, block }: FillOperation): string {
  if (getBoxVolume(box) > 1) return `fill ${formatBox(box)} ${formatBlock(block)}`;
  const position = formatPosition(box.min);
  const command = `setblock ${position} ${formatBlock(block)}`;
  // From 1.26.10, the game places the upper half of a door together with the lower half.
  return block.states.upper_block_bit
    ? `execute unless block ${position} ${block.id} run ${command}`
    : command;
}

function formatBlock({ id, states }: Block): string {
  const name = EARLIER_BLOCK_NAMES.get(id) ?? id;
  const statePairs = Object.entries(states);
  return statePairs.length === 0 ? name : `${name} ${formatBlockStates(statePairs, DEFAULT_ENGINE_VERSION)}`;
}

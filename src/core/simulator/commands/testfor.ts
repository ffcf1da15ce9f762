import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { checkBlockAccess, checkRegionPair, requireRegionPair, visitCells } from '../execution/blockAccess';
import { findKeyword, requireArgument, requireBlockPosition } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { findTargets } from '../selectors/targets';
import { AIR_PALETTE_INDEX } from '../world/Chunk';

// A test that finds nothing has a success count of 0, and no warning.

export function runTestFor(command: CommandNode, context: CommandContext): number {
  return findTargets(command, 'target', context).length;
}

/** Also evaluates `execute if block`, whose parameters have the same names. */
export function runTestForBlock(command: CommandNode, context: CommandContext): number {
  const { world } = context.simulation;
  const position = requireBlockPosition(command, 'position', context);
  if (!checkBlockAccess({ min: position, max: position }, context)) return 0;
  const isMatch = context.simulation.blockResolver.getFilter(requireArgument(command, 'block', 'block'));
  return Number(isMatch(world.getPaletteIndex(position.x, position.y, position.z)));
}

/** Also evaluates `execute if blocks`. */
export function* runTestForBlocks(command: CommandNode, context: CommandContext): Task<number> {
  const { world } = context.simulation;
  const regions = requireRegionPair(command, context);
  if (!checkRegionPair(regions, context)) return 0;

  const { source, offset } = regions;
  const ignoresAir = findKeyword(command, 'scanMode') === 'masked';
  let isEqual = true;
  yield* visitCells(source, context.simulation, (x, y, z) => {
    const paletteIndex = world.getPaletteIndex(x, y, z);
    if (ignoresAir && paletteIndex === AIR_PALETTE_INDEX) return;
    isEqual &&= paletteIndex === world.getPaletteIndex(x + offset.x, y + offset.y, z + offset.z);
  });
  return Number(isEqual);
}

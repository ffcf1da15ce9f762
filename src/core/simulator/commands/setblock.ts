import type { CommandNode } from '../../language/syntaxTree';
import { checkBlockAccess, warnIfCapped } from '../execution/blockAccess';
import { findKeyword, requireArgument, requireBlockPosition } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { AIR_PALETTE_INDEX } from '../world/Chunk';

export function runSetBlock(command: CommandNode, context: CommandContext): number {
  const { simulation } = context;
  const { world, trace } = simulation;
  const position = requireBlockPosition(command, 'position', context);
  const box = { min: position, max: position };
  trace.recordBoxes([box]);
  if (!checkBlockAccess(box, context)) return 0;

  const { x, y, z } = position;
  if (findKeyword(command, 'mode') === 'keep' && world.getPaletteIndex(x, y, z) !== AIR_PALETTE_INDEX)
    return 0;
  const paletteIndex = simulation.blockResolver.getPaletteIndex(requireArgument(command, 'block', 'block'));
  world.writeCell(x, y, z, paletteIndex, trace.getStepIndex());
  warnIfCapped(simulation);
  return 1;
}

import { MAX_FILL_VOLUME } from '../../catalog/gameLimits';
import { getBoxVolume, type Box } from '../../geometry/box';
import { AXES } from '../../geometry/vector';
import { getArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { checkBlockAccess, warnIfCapped } from '../execution/blockAccess';
import { findKeyword, requireArgument, requireRegion } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import type { Simulation } from '../state/Simulation';
import { AIR_PALETTE_INDEX } from '../world/Chunk';
import { splitBoxByChunk } from '../world/splitBoxByChunk';
import type { BlockFilter } from '../world/World';

export function* runFill(command: CommandNode, context: CommandContext): Task<number> {
  const { simulation } = context;
  const box = requireRegion(command, context);
  simulation.trace.recordBoxes([box]);
  const volume = getBoxVolume(box);
  if (volume > MAX_FILL_VOLUME) return failCommand(context, { code: 'fillTooLarge', volume });
  if (!checkBlockAccess(box, context)) return 0;

  const paletteIndex = simulation.blockResolver.getPaletteIndex(requireArgument(command, 'block', 'block'));
  const mode = findKeyword(command, 'mode');
  if (mode === 'hollow') yield* fillBox(simulation, box, AIR_PALETTE_INDEX);
  if (mode === 'hollow' || mode === 'outline') {
    for (const face of getFaces(box)) yield* fillBox(simulation, face, paletteIndex);
  } else {
    yield* fillBox(
      simulation,
      box,
      paletteIndex,
      mode === 'keep' ? isAir : findReplaceFilter(command, simulation),
    );
  }
  warnIfCapped(simulation);
  return 1;
}

function* fillBox(simulation: Simulation, box: Box, paletteIndex: number, filter?: BlockFilter): Task<void> {
  const stepIndex = simulation.trace.getStepIndex();
  for (const part of splitBoxByChunk(box)) {
    simulation.spendWork(simulation.world.writeChunkPart(part, paletteIndex, stepIndex, filter));
    if (simulation.shouldYield()) yield;
  }
}

function isAir(paletteIndex: number): boolean {
  return paletteIndex === AIR_PALETTE_INDEX;
}

function findReplaceFilter(command: CommandNode, simulation: Simulation): BlockFilter | undefined {
  const filterBlock = getArgument(command, 'filterBlock', 'block');
  return filterBlock && simulation.blockResolver.getFilter(filterBlock);
}

function getFaces({ min, max }: Box): Box[] {
  return AXES.flatMap((axis) => [
    { min, max: { ...max, [axis]: min[axis] } },
    { min: { ...min, [axis]: max[axis] }, max },
  ]);
}

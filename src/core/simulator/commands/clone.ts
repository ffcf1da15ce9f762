import { containsPosition, getBoxVolume, hasOverlap } from '../../geometry/box';
import { addVectors } from '../../geometry/vector';
import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { checkRegionPair, requireRegionPair, visitCells, warnIfCapped } from '../execution/blockAccess';
import { findKeyword, requireArgument } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { AIR_PALETTE_INDEX } from '../world/Chunk';
import type { BlockFilter } from '../world/World';

const SKIPPED_CELL = -1;
const WORK_UNITS_PER_CONTAINER = 100;

export function* runClone(command: CommandNode, context: CommandContext): Task<number> {
  const { simulation } = context;
  const { world, trace, containers } = simulation;
  const regions = requireRegionPair(command, context);
  const { source, destination, offset } = regions;
  trace.recordBoxes([source, destination]);
  if (!checkRegionPair(regions, context)) return 0;
  const cloneMode = findKeyword(command, 'cloneMode') ?? 'normal';
  if (cloneMode === 'normal' && hasOverlap(source, destination))
    return failCommand(context, { code: 'cloneOverlap' });

  // The regions may overlap, so the whole source is read before anything is written.
  const isCopied = createMaskFilter(command, context);
  const copiedCells = new Int32Array(getBoxVolume(source));
  yield* visitCells(source, simulation, (x, y, z, cellIndex) => {
    const paletteIndex = world.getPaletteIndex(x, y, z);
    copiedCells[cellIndex] = isCopied(paletteIndex) ? paletteIndex : SKIPPED_CELL;
  });
  simulation.spendWork(containers.getEntryCount() * WORK_UNITS_PER_CONTAINER);
  const copiedContainers = containers
    .getAll()
    .filter(({ position }) => containsPosition(source, position))
    .filter(({ position }) => isCopied(world.getPaletteIndex(position.x, position.y, position.z)));

  const stepIndex = trace.getStepIndex();
  if (cloneMode === 'move') {
    yield* visitCells(source, simulation, (x, y, z, cellIndex) => {
      if (copiedCells[cellIndex] !== SKIPPED_CELL) world.writeCell(x, y, z, AIR_PALETTE_INDEX, stepIndex);
    });
  }
  yield* visitCells(destination, simulation, (x, y, z, cellIndex) => {
    const paletteIndex = copiedCells[cellIndex]!;
    if (paletteIndex !== SKIPPED_CELL) world.writeCell(x, y, z, paletteIndex, stepIndex);
  });
  for (const { position, slots } of copiedContainers)
    containers.setSlots(addVectors(position, offset), slots);
  warnIfCapped(simulation);
  return 1;
}

function createMaskFilter(command: CommandNode, context: CommandContext): BlockFilter {
  const maskMode = findKeyword(command, 'maskMode');
  if (maskMode === 'filtered')
    return context.simulation.blockResolver.getFilter(requireArgument(command, 'block', 'block'));
  return (paletteIndex) => maskMode !== 'masked' || paletteIndex !== AIR_PALETTE_INDEX;
}

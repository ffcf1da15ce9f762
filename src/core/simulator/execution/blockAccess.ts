import { getBoxVolume, type Box, type Vector3 } from '../../geometry/box';
import { addVectors, subtractVectors } from '../../geometry/vector';
import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { MAX_BLOCK_COUNT } from '../previewLimits';
import type { Simulation } from '../state/Simulation';
import { isInsideWorld } from '../world/worldBounds';
import { requireBlockPosition, requireRegion } from './commandArguments';
import type { CommandContext } from './CommandContext';

/** The most blocks that `clone` and `testforblocks` accept. Community figure, not confirmed by Mojang. */
const MAX_REGION_VOLUME = 655_360;

const CELLS_PER_BATCH = 1_024;
const WORK_UNITS_PER_CELL = 2;

export interface RegionPair {
  readonly source: Box;
  readonly destination: Box;
  /** From a source position to its destination position. */
  readonly offset: Vector3;
}

/** Warns and returns false when commands cannot read or write the blocks in `box`. */
export function checkBlockAccess(box: Box, { dimension, simulation }: CommandContext): boolean {
  if (dimension === 'overworld' && isInsideWorld(box)) return true;
  simulation.trace.addWarning({ code: dimension === 'overworld' ? 'outsideWorld' : 'otherDimension' });
  return false;
}

/** Reads the arguments `from`, `to` and `destination`. The last is the minimum corner of its box. */
export function requireRegionPair(command: CommandNode, context: CommandContext): RegionPair {
  const source = requireRegion(command, context);
  const min = requireBlockPosition(command, 'destination', context);
  const offset = subtractVectors(min, source.min);
  return { source, destination: { min, max: addVectors(source.max, offset) }, offset };
}

/** Warns and returns false when either region is out of reach or too large. */
export function checkRegionPair({ source, destination }: RegionPair, context: CommandContext): boolean {
  if (!checkBlockAccess(source, context) || !checkBlockAccess(destination, context)) return false;
  const volume = getBoxVolume(source);
  if (volume > MAX_REGION_VOLUME) context.simulation.trace.addWarning({ code: 'regionTooLarge', volume });
  return volume <= MAX_REGION_VOLUME;
}

/** Calls `visitCell` for each position of `box`. `cellIndex` counts the visits from 0. */
export function* visitCells(
  { min, max }: Box,
  simulation: Simulation,
  visitCell: (x: number, y: number, z: number, cellIndex: number) => void,
): Task<void> {
  let cellIndex = 0;
  for (let y = min.y; y <= max.y; y++) {
    for (let z = min.z; z <= max.z; z++) {
      for (let x = min.x; x <= max.x; x++) {
        visitCell(x, y, z, cellIndex++);
        if (cellIndex % CELLS_PER_BATCH === 0) yield;
      }
    }
  }
  simulation.spendWork(cellIndex * WORK_UNITS_PER_CELL);
}

/** Call after writing blocks. Warns on the first line whose blocks the world refused. */
export function warnIfCapped(simulation: Simulation): void {
  const { world, trace } = simulation;
  if (world.refusedWriteCount === 0 || simulation.isCapped) return;
  simulation.isCapped = true;
  trace.addWarning({ code: world.blockCount >= MAX_BLOCK_COUNT ? 'blockLimit' : 'chunkLimit' });
}

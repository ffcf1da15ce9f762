import {
  MAX_FILL_VOLUME,
  MAX_STRUCTURE_WIDTH,
  MAX_TICKING_AREA_CHUNKS,
  MAX_WORLD_Y,
  MIN_WORLD_Y,
} from '../../catalog';
import { AXES } from '../../geometry/vector';
import { createWarning, hasError } from '../diagnostic';
import { getArgument } from '../getArgument';
import type { CommandNode, CoordinateNode } from '../syntaxTree';
import type { TextRange } from '../textRange';
import type { LineCheck } from './LineCheck';

const CHUNK_WIDTH = 16;

/** The text of two corners, and the fewest blocks that they span along each axis. */
interface Region extends TextRange {
  readonly width: number;
  readonly height: number;
  readonly depth: number;
}

/** Checks the heights and the volume of `fill` or `clone`. */
export function checkRegion(check: LineCheck, command: CommandNode): void {
  checkHeights(check, command);
  const region = findRegion(command);
  if (!region) return;
  const volume = region.width * region.height * region.depth;
  if (volume > MAX_FILL_VOLUME)
    check.diagnostics.push(createWarning(region, { code: 'volumeTooLarge', volume, limit: MAX_FILL_VOLUME }));
}

export function checkClone(check: LineCheck, command: CommandNode): void {
  checkRegion(check, command);
  const [first, second, destination] = ['from', 'to', 'destination'].map((name) =>
    getArgument(command, name, 'position'),
  );
  const cloneMode = getArgument(command, 'cloneMode', 'keyword')?.value ?? 'normal';
  if (!first || !second || !destination || cloneMode !== 'normal' || hasError(check.diagnostics)) return;
  if (AXES.every((axis) => isCertainOverlap(first[axis], second[axis], destination[axis])))
    check.diagnostics.push(createWarning(destination, { code: 'cloneOverlap' }));
}

export function checkStructureSize(check: LineCheck, command: CommandNode): void {
  const region = findRegion(command);
  if (region && Math.max(region.width, region.depth) > MAX_STRUCTURE_WIDTH)
    check.diagnostics.push(createWarning(region, { code: 'structureTooWide', limit: MAX_STRUCTURE_WIDTH }));
}

export function checkTickingAreaSize(check: LineCheck, command: CommandNode): void {
  const region = findRegion(command);
  if (!region) return;
  const minChunkCount = Math.ceil(region.width / CHUNK_WIDTH) * Math.ceil(region.depth / CHUNK_WIDTH);
  if (minChunkCount > MAX_TICKING_AREA_CHUNKS) {
    check.diagnostics.push(
      createWarning(region, { code: 'tickingAreaTooLarge', limit: MAX_TICKING_AREA_CHUNKS }),
    );
  }
}

export function checkHeights(check: LineCheck, command: CommandNode): void {
  command.arguments.forEach(({ value }) => {
    if (value.kind !== 'position' || value.y.mode !== 'absolute') return;
    const height = Math.floor(value.y.value);
    if (height < MIN_WORLD_Y || height > MAX_WORLD_Y) {
      check.diagnostics.push(
        createWarning(value.y, { code: 'outsideWorld', min: MIN_WORLD_Y, max: MAX_WORLD_Y }),
      );
    }
  });
}

function findRegion(command: CommandNode): Region | undefined {
  const first = getArgument(command, 'from', 'position');
  const second = getArgument(command, 'to', 'position');
  if (!first || !second) return undefined;
  return {
    from: first.from,
    to: second.to,
    width: getMinLength(first.x, second.x),
    height: getMinLength(first.y, second.y),
    depth: getMinLength(first.z, second.z),
  };
}

/** Returns the fewest blocks that two coordinates span, wherever the command runs. */
function getMinLength(first: CoordinateNode, second: CoordinateNode): number {
  if (first.mode !== second.mode || first.mode === 'local') return 1;
  return Math.floor(Math.abs(first.value - second.value)) + 1;
}

/** Tells whether a copy of the span that starts at `destination` overlaps it, wherever the command runs. */
function isCertainOverlap(
  first: CoordinateNode,
  second: CoordinateNode,
  destination: CoordinateNode,
): boolean {
  if (first.mode === 'local' || first.mode !== second.mode || first.mode !== destination.mode) return false;
  return Math.abs(destination.value - Math.min(first.value, second.value)) <= getMinLength(first, second) - 1;
}

import { MAX_TICKING_AREA_CHUNKS, MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog/gameLimits';
import { type Box, containsPosition, createBox, getBoxSize } from '../../geometry/box';
import { addVectors, subtractVectors } from '../../geometry/vector';
import type { CommandNode } from '../../language/syntaxTree';
import {
  findKeyword,
  findNumber,
  findString,
  requireBlockPosition,
  requireRegion,
} from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { CHUNK_SIZE } from '../world/Chunk';

const MAX_AREA_COUNT = 10;
const MAX_RADIUS_IN_CHUNKS = 4;

export function runTickingArea(command: CommandNode, context: CommandContext): number {
  const action = findKeyword(command, 'action');
  if (action === 'add') return addArea(command, context);
  if (action === 'remove') return removeAreas(command, context);
  if (action === 'remove_all') context.simulation.tickingAreas.clear();
  return 1;
}

function addArea(command: CommandNode, context: CommandContext): number {
  const { tickingAreas } = context.simulation;
  const name = findString(command, 'name') ?? createAreaName(tickingAreas);
  if (tickingAreas.has(name.toLowerCase()))
    return failCommand(context, { code: 'duplicateTickingArea', name });
  if ((findNumber(command, 'radius') ?? 0) > MAX_RADIUS_IN_CHUNKS)
    return failCommand(context, { code: 'invalidNumber' });

  const box = expandToChunkColumns(getRequestedBox(command, context));
  const size = getBoxSize(box);
  const chunkCount = (size.x * size.z) / CHUNK_SIZE ** 2;
  if (tickingAreas.size >= MAX_AREA_COUNT || chunkCount > MAX_TICKING_AREA_CHUNKS) {
    return failCommand(context, { code: 'tickingAreaLimit' });
  }
  tickingAreas.set(name.toLowerCase(), { name, box });
  return 1;
}

function removeAreas(command: CommandNode, context: CommandContext): number {
  const { tickingAreas } = context.simulation;
  const name = findString(command, 'name');
  if (name !== undefined) return Number(tickingAreas.delete(name.toLowerCase()));

  const position = requireBlockPosition(command, 'position', context);
  const entries = [...tickingAreas].filter(([, { box }]) => containsPosition(box, position));
  for (const [key] of entries) tickingAreas.delete(key);
  return entries.length;
}

function createAreaName(tickingAreas: ReadonlyMap<string, unknown>): string {
  let areaIndex = 0;
  while (tickingAreas.has(`area${areaIndex}`)) areaIndex++;
  return `Area${areaIndex}`;
}

function getRequestedBox(command: CommandNode, context: CommandContext): Box {
  const radius = findNumber(command, 'radius');
  if (radius === undefined) return requireRegion(command, context);
  const center = requireBlockPosition(command, 'center', context);
  const extent = { x: radius * CHUNK_SIZE, y: 0, z: radius * CHUNK_SIZE };
  return createBox(subtractVectors(center, extent), addVectors(center, extent));
}

function expandToChunkColumns({ min, max }: Box): Box {
  const getChunkStart = (coordinate: number): number => Math.floor(coordinate / CHUNK_SIZE) * CHUNK_SIZE;
  const getChunkEnd = (coordinate: number): number => getChunkStart(coordinate) + CHUNK_SIZE - 1;
  return {
    min: { x: getChunkStart(min.x), y: MIN_WORLD_Y, z: getChunkStart(min.z) },
    max: { x: getChunkEnd(max.x), y: MAX_WORLD_Y, z: getChunkEnd(max.z) },
  };
}

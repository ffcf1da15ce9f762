import type { Ground } from '../../art/backdrops/backdrop';
import { type Direction, HORIZONTAL_DIRECTIONS, NORMALS } from '../../geometry/direction';
import { getBlockArt } from '../../art/getBlockArt';
import { createFace, type Cuboid } from '../../art/shapes/cuboid';
import type { Task } from '../../scheduler';
import { AIR_PALETTE_INDEX } from '../../simulator/world/Chunk';
import { QuadBuffer } from '../QuadBuffer';
import { type QuadEncoder } from '../QuadEncoder';
import { createOpaqueChunk } from '../quads';
import { type ChunkMesh, UNITS_PER_BLOCK } from '../sceneMesh';
import { computeIslandLight, type VisibleBuild } from './computeIslandLight';
import { hasTile, type Island } from './planIslands';

interface IslandScene extends VisibleBuild {
  readonly ground: Ground;
  readonly encoder: QuadEncoder;
}

/** An inlaid tile has a block of the build in place of its surface. */
type TileKind = 'outside' | 'surface' | 'inlaid';

/** Meshes the top and sides of an island. It has no underside, so that a build can be seen from below. */
export function* meshIsland(island: Island, scene: IslandScene): Task<ChunkMesh> {
  const { bounds, columnCount, rowCount } = island;
  const tileUnits = island.tileSize * UNITS_PER_BLOCK;
  const soilTop = (bounds.max.y - bounds.min.y) * UNITS_PER_BLOCK;
  const soil = { skin: getBlockArt(scene.ground.soilId).skin, minY: 0, maxY: soilTop };
  const surface = {
    skin: getBlockArt(scene.ground.surfaceId).skin,
    minY: soilTop,
    maxY: soilTop + UNITS_PER_BLOCK,
  };
  const cornerLight = yield* computeIslandLight(island, scene);
  const tiles = yield* classifyTiles(island, scene);
  const quads = new QuadBuffer();

  const addFace = (
    layer: typeof soil,
    direction: Direction,
    column: number,
    row: number,
    length = 1,
  ): void => {
    const { skin, minY, maxY } = layer;
    const cuboid: Cuboid = [
      column * tileUnits,
      minY,
      row * tileUnits,
      (column + length) * tileUnits,
      maxY,
      (row + 1) * tileUnits,
    ];
    const pattern = direction === 'up' ? (skin.top ?? skin.side) : skin.side;
    quads.addQuad(scene.encoder.encodeFace(createFace(cuboid, direction, pattern)));
  };
  const getLight = (column: number, row: number): number => cornerLight[row * (columnCount + 1) + column]!;
  const isLitEvenly = (column: number, row: number): boolean =>
    getLight(column, row) === getLight(column + 1, row) &&
    getLight(column, row + 1) === getLight(column + 1, row + 1);

  const addTopFaces = (row: number, kinds: readonly TileKind[]): void => {
    for (let start = 0, end = 1; start < columnCount; start = end++) {
      if (kinds[start] === 'outside') continue;
      while (kinds[end] === kinds[start] && isLitEvenly(end - 1, row) && isLitEvenly(end, row)) end++;
      addFace(kinds[start] === 'inlaid' ? soil : surface, 'up', start, row, end - start);
      const factors = [
        getLight(start, row + 1),
        getLight(end, row + 1),
        getLight(start, row),
        getLight(end, row),
      ];
      factors.forEach((factor, cornerIndex) => quads.darkenLastQuad(cornerIndex, factor));
    }
  };

  const addSideFaces = (row: number, kinds: readonly TileKind[], side: Direction): void => {
    const { x, z } = NORMALS[side];
    const neighborKinds = tiles[row + z];
    kinds.forEach((kind, column) => {
      const neighborKind = neighborKinds?.[column + x] ?? 'outside';
      if (kind === 'surface' && neighborKind !== 'surface') addFace(surface, side, column, row);
      if (kind !== 'outside' && neighborKind === 'outside') addFace(soil, side, column, row);
    });
  };

  for (let row = 0; row < rowCount; row++) {
    addTopFaces(row, tiles[row]!);
    for (const side of HORIZONTAL_DIRECTIONS) addSideFaces(row, tiles[row]!, side);
    yield;
  }
  return createOpaqueChunk(bounds.min, quads.takeQuads());
}

function* classifyTiles(island: Island, { world, maxY }: IslandScene): Task<TileKind[][]> {
  const { min, max } = island.bounds;
  const mayBeInlaid = island.tileSize === 1 && max.y <= maxY;
  const tiles: TileKind[][] = [];
  for (let row = 0; row < island.rowCount; row++) {
    tiles.push(
      Array.from({ length: island.columnCount }, (_, column) => {
        if (!hasTile(island, column, row)) return 'outside';
        return mayBeInlaid && world.getPaletteIndex(min.x + column, max.y, min.z + row) !== AIR_PALETTE_INDEX
          ? 'inlaid'
          : 'surface';
      }),
    );
    yield;
  }
  return tiles;
}

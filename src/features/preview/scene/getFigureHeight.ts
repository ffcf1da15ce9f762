import { meshEntityMarker } from '../../../core/mesh';
import { getQuadCenter, splitQuads } from '../../../core/mesh/quads';

const PLAYER_HEIGHT = 1.9;

const heightByType = new Map([['player', PLAYER_HEIGHT]]);

/** In blocks. */
export function getFigureHeight(entityType: string): number {
  const height = heightByType.get(entityType) ?? measureHeight(entityType);
  heightByType.set(entityType, height);
  return height;
}

function measureHeight(entityType: string): number {
  const quads = meshEntityMarker(entityType).chunks.flatMap((chunk) => splitQuads(chunk.opaqueQuads));
  return Math.max(...quads.map((quad) => getQuadCenter(quad).y));
}

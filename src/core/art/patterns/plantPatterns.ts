import { type Color, shadeColor, TRANSPARENT } from '../color';
import { getNoise, getSmoothNoise } from './noise';
import { getEdgeDistance, type Pattern } from './pattern';
import { paintLeaves } from './terrainPatterns';

/** Jointed canes that continue into the block above. */
export function paintCanes(color: Color): Pattern {
  return (x, y) => {
    const column = x % 5;
    if (column !== 2 && column !== 3) return TRANSPARENT;
    const isJoint = (y + Math.floor(x / 5) * 3) % 8 === 0;
    return shadeColor(color, (isJoint ? 0.3 : 0) - (column === 3 ? 0.18 : 0));
  };
}

/** A leafy strand that continues into the blocks above and below. */
export function paintStrand(color: Color, fruitColor = color): Pattern {
  const leaves = paintLeaves(color);
  return (x, y) => {
    const distance = Math.abs(x - 7.5 - Math.sin((y * Math.PI) / 8) * 1.5);
    if (distance > 1 + getNoise(x >> 3, y >> 1, 40) * 3.5) return TRANSPARENT;
    return getNoise(x >> 1, y >> 1, 41) < 0.2 ? fruitColor : leaves(x, y);
  };
}

/** Growth that covers about a `coverage` share of a surface. */
export function paintGrowth(color: Color, coverage: number): Pattern {
  const leaves = paintLeaves(color);
  return (x, y) => (getSmoothNoise(x, y, 2, 2, 42) < coverage ? leaves(x, y) : TRANSPARENT);
}

export function paintWeb(color: Color): Pattern {
  return (x, y) => {
    const isSpoke = x === y || x + y === 15;
    return isSpoke || getEdgeDistance(x, y) % 3 === 2 ? color : TRANSPARENT;
  };
}

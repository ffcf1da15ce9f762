import { type Color, mixColors, setOpacity, shadeColor, WHITE } from '../color';
import { TEXTURE_SIZE } from '../texture';
import { getNoise, getSmoothNoise, quantizeNoise } from './noise';
import { paintSprite } from './paintSprite';
import { addOverlay, type Pattern } from './pattern';

/** Fine grain, as in sand and concrete. */
export function paintGrain(color: Color, contrast = 0.06): Pattern {
  return (x, y) => shadeColor(color, quantizeNoise(getNoise(x, y, 1)) * contrast);
}

/** Short horizontal streaks. */
export function paintStone(color: Color, contrast = 0.13): Pattern {
  return (x, y) => {
    const noise = getSmoothNoise((x + y * 5) % TEXTURE_SIZE, y, 4, 1, 2) * 0.8 + getNoise(x, y, 3) * 0.2;
    return shadeColor(color, quantizeNoise(noise) * contrast);
  };
}

/** Small clumps, as in soil and moss. */
export function paintSoil(color: Color, contrast = 0.14): Pattern {
  return (x, y) => {
    const noise = getSmoothNoise(x, y, 2, 2, 4) * 0.5 + getNoise(x, y, 5) * 0.5;
    return shadeColor(color, quantizeNoise(noise) * contrast);
  };
}

/** Horizontal bands of sediment. */
export function paintStrata(color: Color, contrast = 0.1): Pattern {
  const grain = paintGrain(color, 0.025);
  return (x, y) => {
    const row = (y + Math.round(getSmoothNoise(x, y, 4, 4, 6))) % TEXTURE_SIZE;
    return shadeColor(grain(x, y), quantizeNoise(getNoise(0, row >> 1, 7)) * contrast);
  };
}

const COBBLE_CENTERS = [
  { x: 2, y: 1.6 },
  { x: 8.2, y: 2.4 },
  { x: 13, y: 0.4 },
  { x: 4.4, y: 6.6 },
  { x: 13.6, y: 5.6 },
  { x: 9.4, y: 8.4 },
  { x: 0.4, y: 11 },
  { x: 6, y: 13 },
  { x: 11.6, y: 12.4 },
];

/** Rounded stones: the cells of a tiling Voronoi diagram, each lit from its upper left. */
export function paintCobble(color: Color, jointColor = shadeColor(color, -0.34)): Pattern {
  const wrapOffset = (offset: number): number => offset - TEXTURE_SIZE * Math.round(offset / TEXTURE_SIZE);
  return (x, y) => {
    let nearestDistance = Infinity;
    let secondDistance = Infinity;
    let shade = 0;
    COBBLE_CENTERS.forEach((center, index) => {
      const offsetX = wrapOffset(x - center.x);
      const offsetY = wrapOffset(y - center.y);
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      secondDistance = Math.min(secondDistance, Math.max(distance, nearestDistance));
      if (distance >= nearestDistance) return;
      nearestDistance = distance;
      shade = ((index % 3) - 1) * 0.06 - (offsetX + offsetY) * 0.04;
    });
    const texelColor = secondDistance - nearestDistance < 0.8 ? jointColor : shadeColor(color, shade);
    return shadeColor(texelColor, quantizeNoise(getNoise(x, y, 8)) * 0.04);
  };
}

export function paintLeaves(color: Color): Pattern {
  const isGap = (x: number, y: number): boolean => getNoise(x % TEXTURE_SIZE, y % TEXTURE_SIZE, 9) < 0.17;
  const foliage = paintSoil(color, 0.1);
  return (x, y) => {
    if (isGap(x, y)) return shadeColor(color, -0.3);
    return isGap(x, y + 1) ? shadeColor(color, 0.16) : foliage(x, y);
  };
}

export function paintWool(color: Color): Pattern {
  const grain = paintGrain(color, 0.025);
  const stitchShades = [0.07, 0.02, -0.07, -0.02];
  return (x, y) => shadeColor(grain(x, y), stitchShades[(y + (x % 4 < 2 ? x % 2 : 3 - (x % 2))) % 4]!);
}

/** Swirls between two colors, as in water, lava and portals. */
export function paintLiquid(color: Color, crestColor: Color, opacity = 1): Pattern {
  return (x, y) => {
    const noise = getSmoothNoise((x + (y >> 1) * 2) % TEXTURE_SIZE, y, 4, 2, 10);
    return setOpacity(mixColors(color, crestColor, Math.floor(noise * noise * 5) / 4), opacity);
  };
}

/** Diagonal facets, as in ice and amethyst. */
export function paintCrystal(color: Color, opacity = 1): Pattern {
  return (x, y) => {
    const facet = getNoise(((x + y) % TEXTURE_SIZE) >> 1, ((x - y + TEXTURE_SIZE) % TEXTURE_SIZE) >> 3, 11);
    const facetColor =
      facet > 0.5 ? mixColors(color, WHITE, (facet - 0.5) * 0.6) : shadeColor(color, -facet * 0.2);
    return setOpacity(facetColor, opacity);
  };
}

const ORE_SPRITE = `
  ........+a....
  .+aa...+aa-...
  .aa--...--....
  ..--..........
  ...........+a.
  .....++a...a--
  ....+aaa-.....
  +a...a--......
  --............
  .........++a..
  ..+aa...+aaa-.
  ..aa--...a--..
  ...--.........`;

export function addOre(base: Pattern, color: Color): Pattern {
  return addOverlay(base, paintSprite(ORE_SPRITE, [color]));
}

/** Scatters single texels over a `density` share of `base`. */
export function addSpeckles(base: Pattern, color: Color, density: number): Pattern {
  return (x, y) => (getNoise(x, y, color % 97) < density ? color : base(x, y));
}

/** Covers about a `coverage` share of `base` with connected patches. */
export function addPatches(base: Pattern, patch: Pattern, coverage: number): Pattern {
  return (x, y) => {
    const noise = getSmoothNoise(x, y, 4, 4, 14) * 0.75 + getNoise(x, y, 13) * 0.25;
    return noise < 0.25 + coverage / 2 ? patch(x, y) : base(x, y);
  };
}

/** Hangs `cover` over the top edge, as on the side of a grass block. */
export function addFringe(base: Pattern, cover: Pattern): Pattern {
  return (x, y) => {
    const depth = 3 + Math.floor(getNoise(x >> 1, 0, 15) * 2 + getNoise(x, 0, 16) * 1.2);
    if (y < depth) return cover(x, y);
    return y === depth ? shadeColor(base(x, y), -0.25) : base(x, y);
  };
}

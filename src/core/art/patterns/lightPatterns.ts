import { type Color, mixColors, shadeColor } from '../color';
import { paintSprite } from './paintSprite';
import type { Pattern } from './pattern';
import { FLAME } from './plantSprites';

/** Brightens in steps towards the center, within `radius` texels of it. */
export function paintGlow(color: Color, radius = 3): Pattern {
  return (x, y) => {
    const intensity = Math.max(0, 1 - Math.hypot(x - 7.5, y - 7.5) / radius);
    return shadeColor(color, Math.ceil(intensity * 4) * 0.2);
  };
}

export function paintFlame(color: Color): Pattern {
  return paintSprite(FLAME, [color, mixColors(color, 0xfff060, 0.5), shadeColor(color, 0.8)], 'bottom');
}

import { type Box, getBoxSize, getBoxVolume } from './box';

/** Divides `box` into boxes of at most `maxVolume` blocks that cover it exactly. */
export function splitBox(box: Box, maxVolume: number): Box[] {
  const volume = getBoxVolume(box);
  if (volume <= maxVolume) return [box];

  const size = getBoxSize(box);
  const axis = size.y >= size.x && size.y >= size.z ? 'y' : size.x >= size.z ? 'x' : 'z';
  const thickness = Math.max(1, Math.floor(maxVolume / (volume / size[axis])));
  const slices: Box[] = [];
  for (let start = box.min[axis]; start <= box.max[axis]; start += thickness) {
    const end = Math.min(start + thickness - 1, box.max[axis]);
    slices.push({ min: { ...box.min, [axis]: start }, max: { ...box.max, [axis]: end } });
  }
  return slices.flatMap((slice) => splitBox(slice, maxVolume));
}

import { hasPngSignature } from 'fast-png';
import jpeg from 'jpeg-js';
import { decodePng } from '../../src/core/art/decodePng';
import type { RgbaImage } from '../../src/core/art/image';
import type { PackFiles } from '../../src/core/pack/packFiles';
import { PACK_ICON_PATH } from '../../src/core/pack/packPaths';

/** Takes the place of the phone's image decoder. Returns undefined unless the icon is a sound PNG or JPEG. */
export function decodeIcon(files: PackFiles): RgbaImage | undefined {
  const bytes = files.get(PACK_ICON_PATH);
  if (!bytes) return undefined;
  try {
    return hasPngSignature(bytes) ? decodePng(bytes) : jpeg.decode(bytes, { useTArray: true });
  } catch {
    return undefined;
  }
}

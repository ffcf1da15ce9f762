import type { BlockArt, Shape, Skin } from '../blockArt';
import type { Color } from '../color';
import { paintSprite, type Sprite } from '../patterns/paintSprite';
import { addOverlay, type Pattern } from '../patterns/pattern';
import { CUBE } from '../shapes/basicShapes';
import { CROSS } from '../shapes/flatShapes';

/** Art by block identifier. */
export type ArtTable = Readonly<Record<string, BlockArt>>;

/** Derives a family's art from an identifier. `createArt` receives the groups that `idPattern` captures. */
export interface ArtRule {
  readonly idPattern: RegExp;
  readonly createArt: (...groups: string[]) => BlockArt | undefined;
}

type ArtOptions = Omit<Skin, 'side'> & Partial<Pick<BlockArt, 'opacity' | 'isEmissive'>>;

export const EMISSIVE: ArtOptions = { isEmissive: true };
export const CUTOUT: ArtOptions = { opacity: 'cutout' };
export const TRANSLUCENT: ArtOptions = { opacity: 'translucent' };

export function defineArt(shape: Shape, side: Pattern, options: ArtOptions = {}): BlockArt {
  const { opacity = 'opaque', isEmissive = false, top, bottom, front } = options;
  return { shape, skin: { side, top, bottom, front }, opacity, isEmissive };
}

export function defineCube(side: Pattern, options?: ArtOptions): BlockArt {
  return defineArt(CUBE, side, options);
}

export function definePlant(sprite: Sprite, ...palette: Color[]): BlockArt {
  return defineArt(CROSS, paintSprite(sprite, palette, 'bottom'));
}

export function addEmblem(base: Pattern, sprite: Sprite, ...palette: Color[]): Pattern {
  return addOverlay(base, paintSprite(sprite, palette));
}

/** Defines the rule for identifiers made of a material and a form, such as `red` and `wool`. */
export function defineFamily<Material>(
  materials: Readonly<Record<string, Material>>,
  forms: Readonly<Record<string, (material: Material) => BlockArt>>,
): ArtRule[] {
  const materialGroup = `(${Object.keys(materials).join('|')})`;
  return Object.entries(forms).map(([idTemplate, createForm]) => ({
    idPattern: new RegExp(`^${idTemplate.replace('*', materialGroup)}$`),
    createArt: (materialName) => createForm(materials[materialName]!),
  }));
}

import { capitalizeText } from '../../text/capitalizeText';
import type { Entity } from './Entity';

/** An entity without a name shows its type: `armor_stand` becomes `Armor Stand`. */
export function getDisplayName({ name, type }: Entity): string {
  if (name !== undefined) return name;
  const words = type.slice(type.indexOf(':') + 1).split('_');
  return words.map(capitalizeText).join(' ');
}

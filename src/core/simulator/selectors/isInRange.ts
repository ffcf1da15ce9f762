import type { RangeNode } from '../../language/syntaxTree';

export function isInRange(value: number, { min, max, isNegated }: RangeNode): boolean {
  return (value >= min && value <= max) !== isNegated;
}

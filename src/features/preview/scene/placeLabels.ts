import type { ScreenPoint, Viewport } from '../camera/orbitCamera';

/** In points. `x` and `y` are the middle of the label's bottom edge. */
export interface LabelFrame extends ScreenPoint {
  readonly width: number;
  readonly height: number;
}

/** Each label is a native view that moves on every frame of a gesture. */
const MAX_LABEL_COUNT = 12;

/**
 * Returns the labels that fit in the viewport without overlapping. Earlier labels keep their position. A later one
 * moves above the label in its way, and is left out if that position is taken too.
 */
export function placeLabels<Label extends LabelFrame>(labels: readonly Label[], viewport: Viewport): Label[] {
  const placedLabels: Label[] = [];
  const findOverlappingLabel = (label: Label): Label | undefined =>
    placedLabels.find((placed) => hasOverlap(placed, label));
  for (const label of labels) {
    if (placedLabels.length === MAX_LABEL_COUNT) break;
    if (!isInViewport(label, viewport)) continue;
    const overlappingLabel = findOverlappingLabel(label);
    const candidate = overlappingLabel
      ? { ...label, y: overlappingLabel.y - overlappingLabel.height }
      : label;
    if (!findOverlappingLabel(candidate)) placedLabels.push(candidate);
  }
  return placedLabels;
}

function isInViewport({ x, y }: ScreenPoint, { width, height }: Viewport): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function hasOverlap(first: LabelFrame, second: LabelFrame): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    first.y - first.height < second.y &&
    second.y - second.height < first.y
  );
}

import { MAX_FILL_VOLUME } from '../../catalog';
import { type Box, createBox, getBoxSize, getBoxVolume, type Vector3 } from '../../geometry/box';
import { splitBox } from '../../geometry/splitBox';
import { AXES } from '../../geometry/vector';
import type { LineFix } from '../fix';
import { findArgument, getArgument } from '../getArgument';
import type { CommandNode, PositionNode } from '../syntaxTree';
import { createLineReplacement, type FixTarget } from './lineFixes';

/** A larger region is more likely a mistyped coordinate, and would not be loaded in the game anyway. */
const MAX_SPLIT_VOLUME = 256 * MAX_FILL_VOLUME;

/** Replaces an oversized `fill` with several that place the same blocks. */
export function proposeFillSplit({ text, line }: FixTarget): LineFix[] {
  const { clauses, command, diagnostics } = line;
  if (command?.spec.name !== 'fill' || diagnostics.length > 0 || !clauses.every(isRepeatable)) return [];
  const first = getArgument(command, 'from', 'position');
  const second = getArgument(command, 'to', 'position');
  const box = first && second && getFixedBox(first, second);
  if (!first || !second || !box || getBoxVolume(box) > MAX_SPLIT_VOLUME) return [];

  const formatFills = (region: Box, blockText: string): string[] =>
    splitBox(region, MAX_FILL_VOLUME).map(
      ({ min, max }) =>
        `${text.slice(0, first.from)}${formatCorner(min, first)} ${formatCorner(max, first)} ${blockText.trim()}`,
    );

  const mode = getArgument(command, 'mode', 'keyword');
  if (mode?.value !== 'hollow' && mode?.value !== 'outline')
    return [createSplitFix(formatFills(box, text.slice(second.to)))];
  const { faces, interior } = separateFaces(box);
  const faceLines = faces.flatMap((face) => formatFills(face, text.slice(second.to, mode.from)));
  const interiorLines = interior && mode.value === 'hollow' ? formatFills(interior, 'air') : [];
  return [createSplitFix([...faceLines, ...interiorLines])];
}

function createSplitFix(lineTexts: readonly string[]): LineFix {
  return createLineReplacement(lineTexts.join('\n'), { action: 'splitFill' });
}

/** Each new line repeats the clauses. A block test or `@r` could give another result on the next line. */
function isRepeatable(clause: CommandNode): boolean {
  const testsBlocks = findArgument(clause, 'block') ?? findArgument(clause, 'scanMode');
  return (
    !testsBlocks && !clause.arguments.some(({ value }) => value.kind === 'selector' && value.variable === 'r')
  );
}

/** Returns undefined when the size of the box depends on where the command runs. */
function getFixedBox(first: PositionNode, second: PositionNode): Box | undefined {
  const isFixed = AXES.every(
    (axis) =>
      first[axis].mode === second[axis].mode &&
      first[axis].mode !== 'local' &&
      Number.isSafeInteger(first[axis].value) &&
      Number.isSafeInteger(second[axis].value),
  );
  return isFixed ? createBox(getVector(first), getVector(second)) : undefined;
}

function getVector({ x, y, z }: PositionNode): Vector3 {
  return { x: x.value, y: y.value, z: z.value };
}

/** Writes each axis of `corner` in the mode that `template` uses. */
function formatCorner(corner: Vector3, template: PositionNode): string {
  return AXES.map((axis) =>
    template[axis].mode === 'relative' ? `~${corner[axis] || ''}` : corner[axis],
  ).join(' ');
}

function separateFaces(box: Box): { faces: Box[]; interior?: Box } {
  if (Object.values(getBoxSize(box)).some((length) => length <= 2)) return { faces: [box] };
  const faces: Box[] = [];
  let interior = box;
  for (const axis of AXES) {
    const { min, max } = interior;
    faces.push({ min, max: { ...max, [axis]: min[axis] } }, { min: { ...min, [axis]: max[axis] }, max });
    interior = { min: { ...min, [axis]: min[axis] + 1 }, max: { ...max, [axis]: max[axis] - 1 } };
  }
  return { faces, interior };
}

import { getBoxSize, type Box, type Vector3 } from '../../geometry/box';
import type { Axis } from '../../geometry/vector';
import type { Task } from '../../scheduler';
import { AIR } from '../../simulator';
import type { BlockDifference, BlockSummary } from '../Difference';
import { diffWorlds, type WorldDiff } from './diffWorlds';
import { mapOutcomes, type Outcomes } from './Outcomes';

const AXES_IN_REPORT_ORDER: readonly Axis[] = ['y', 'x', 'z'];

export function* compareBlocks(outcomes: Outcomes): Task<BlockDifference | undefined> {
  const { baseline, expected, actual } = mapOutcomes(outcomes, ({ world }) => world);
  const mismatch = yield* diffWorlds(expected, actual);
  if (mismatch === undefined) return undefined;

  const expectedChange = yield* diffWorlds(baseline, expected);
  const actualChange = yield* diffWorlds(baseline, actual);
  const position = mismatch.firstPosition;
  return {
    kind: 'blocks',
    summary: compareChanges(expectedChange, actualChange) ?? summarizeMismatch(mismatch, outcomes),
    sample: { position, expectedId: expected.getBlock(position).id, actualId: actual.getBlock(position).id },
  };
}

/** Compares the material, size and position of what the solution and the attempt built. */
function compareChanges(
  expected: WorldDiff | undefined,
  actual: WorldDiff | undefined,
): BlockSummary | undefined {
  if (actual === undefined) return { kind: 'unchanged' };
  if (expected === undefined) return { kind: 'unexpectedChange' };

  const expectedId = [...expected.boundsById.keys()].find((id) => !actual.boundsById.has(id));
  const actualId = [...actual.boundsById.keys()].find((id) => !expected.boundsById.has(id));
  if (expectedId !== undefined && actualId !== undefined) return { kind: 'material', expectedId, actualId };
  if (expectedId !== undefined && expectedId !== AIR.id) return { kind: 'missingMaterial', id: expectedId };

  // When a single material is off, such as the trunk of a tree, its bounds say more than those of the build.
  const materialSummaries = [...expected.boundsById].flatMap(
    ([id, bounds]) => compareBounds(bounds, actual.boundsById.get(id) ?? bounds) ?? [],
  );
  return materialSummaries.length === 1
    ? materialSummaries[0]
    : compareBounds(expected.bounds, actual.bounds);
}

function compareBounds(expected: Box, actual: Box): BlockSummary | undefined {
  return (
    compareVectors('size', getBoxSize(expected), getBoxSize(actual)) ??
    compareVectors('position', expected.min, actual.min)
  );
}

function compareVectors(
  kind: 'size' | 'position',
  expected: Vector3,
  actual: Vector3,
): BlockSummary | undefined {
  const axis = AXES_IN_REPORT_ORDER.find((name) => actual[name] !== expected[name]);
  return axis && { kind, axis, offset: actual[axis] - expected[axis] };
}

function summarizeMismatch({ firstPosition, blockCount }: WorldDiff, outcomes: Outcomes): BlockSummary {
  const ids = mapOutcomes(outcomes, ({ world }) => world.getBlock(firstPosition).id);
  if (ids.expected === ids.actual) return { kind: 'state' };
  if (ids.expected === ids.baseline && ids.baseline !== AIR.id)
    return { kind: 'overwritten', id: ids.baseline };

  const extraCount = outcomes.actual.world.blockCount - outcomes.expected.world.blockCount;
  if (extraCount === 0) return { kind: 'mismatched', blockCount };
  return { kind: extraCount > 0 ? 'extra' : 'missing', blockCount: Math.abs(extraCount) };
}

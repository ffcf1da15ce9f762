import { getBoxSize, type Vector3 } from '../../geometry/box';
import type { Task } from '../../scheduler';
import { AIR } from '../../simulator';
import type { Axis, BlockDifference, BlockSummary } from '../Difference';
import { diffWorlds, type WorldDiff } from './diffWorlds';
import { mapOutcomes, type Outcomes } from './Outcomes';

const AXES: readonly Axis[] = ['y', 'x', 'z'];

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

  const expectedId = [...expected.newIds].find((id) => !actual.newIds.has(id));
  const actualId = [...actual.newIds].find((id) => !expected.newIds.has(id));
  if (expectedId !== undefined && actualId !== undefined) return { kind: 'material', expectedId, actualId };

  return (
    compareVectors('size', getBoxSize(expected.bounds), getBoxSize(actual.bounds)) ??
    compareVectors('position', expected.bounds.min, actual.bounds.min)
  );
}

function compareVectors(
  kind: 'size' | 'position',
  expected: Vector3,
  actual: Vector3,
): BlockSummary | undefined {
  const axis = AXES.find((name) => actual[name] !== expected[name]);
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

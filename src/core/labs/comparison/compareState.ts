import type { Axis } from '../../geometry/vector';
import type { StartingScene } from '../../simulator';
import type { StateDifference } from '../Difference';
import { listMismatches, type Mismatch } from './listMismatches';
import { listProperties, type Property } from './listProperties';
import { mapOutcomes, type Outcomes } from './Outcomes';

/** Compares entities, inventories, scores and world settings. */
export function compareState(
  outcomes: Outcomes,
  scene: StartingScene | undefined,
): StateDifference | undefined {
  const properties = mapOutcomes(outcomes, (result) => listProperties(result, scene));
  const mismatch = listMismatches(properties.expected, properties.actual).find(isSignificant);
  if (mismatch === undefined) return undefined;

  const targetDifference = mismatch.property === 'objective' ? undefined : compareTargets(properties);
  if (targetDifference) return targetDifference;

  const { property, subject, name, expected, actual } = mismatch;
  if (property === 'position') {
    return { kind: 'entityPosition', subject, axis: name as Axis, offset: Number(actual) - Number(expected) };
  }
  return { kind: 'property', property, subject, name, expected, actual };
}

/** A display name that the step did not ask for is the learner's own choice. */
function isSignificant({ property, expected }: Mismatch): boolean {
  return property !== 'displayName' || expected !== undefined;
}

/** Finds an entity that only the solution or only the attempt affects, which points to the selector. */
function compareTargets({ baseline, expected, actual }: Outcomes<Property[]>): StateDifference | undefined {
  const expectedKeys = new Set(listMismatches(baseline, expected).map(({ ownerKey }) => ownerKey));
  const actualKeys = new Set(listMismatches(baseline, actual).map(({ ownerKey }) => ownerKey));
  const target = baseline.find(
    ({ ownerKey }) => ownerKey !== '' && expectedKeys.has(ownerKey) !== actualKeys.has(ownerKey),
  );
  if (target === undefined) return undefined;
  return {
    kind: expectedKeys.has(target.ownerKey) ? 'missedTarget' : 'extraTarget',
    subject: target.subject,
  };
}

import type { StartingScene } from '../../simulator';
import type { Axis, PropertyValue, StateDifference } from '../Difference';
import { listProperties, type Property } from './listProperties';
import { mapOutcomes, type Outcomes } from './Outcomes';

export interface Mismatch extends Omit<Property, 'value'> {
  readonly expected: PropertyValue | undefined;
  readonly actual: PropertyValue | undefined;
}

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

export function listMismatches(expectedProperties: Property[], actualProperties: Property[]): Mismatch[] {
  const expectedByKey = indexProperties(expectedProperties);
  const actualByKey = indexProperties(actualProperties);
  return [...new Map([...expectedByKey, ...actualByKey])]
    .map(([key, property]) => ({
      ...property,
      expected: expectedByKey.get(key)?.value,
      actual: actualByKey.get(key)?.value,
    }))
    .filter(({ expected, actual }) => expected !== actual);
}

function indexProperties(properties: readonly Property[]): Map<string, Property> {
  return new Map(properties.map((entry) => [`${entry.ownerKey}/${entry.property}/${entry.name}`, entry]));
}

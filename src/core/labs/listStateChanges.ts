import type { SimulationResult, StartingScene } from '../simulator';
import { listMismatches } from './comparison/listMismatches';
import { listProperties } from './comparison/listProperties';
import type { PropertyAddress, PropertyValue } from './Difference';

export interface StateChange extends PropertyAddress {
  /** Undefined when the property was removed. */
  readonly value: PropertyValue | undefined;
}

/** Returns what `result` changed in `baseline`, apart from blocks, messages and the state of killed entities. */
export function listStateChanges(
  baseline: SimulationResult,
  result: SimulationResult,
  scene: StartingScene | undefined,
): StateChange[] {
  const properties = listProperties(result, scene);
  const ownerKeys = new Set(properties.map(({ ownerKey }) => ownerKey));
  return listMismatches(listProperties(baseline, scene), properties)
    .filter(({ ownerKey }) => ownerKeys.has(ownerKey))
    .filter(({ property, expected = 0, actual = 0 }) => property !== 'setting' || expected !== actual)
    .map(({ property, subject, name, actual }) => ({ property, subject, name, value: actual }));
}

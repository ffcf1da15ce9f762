import type { PropertyValue } from '../Difference';
import type { Property } from './listProperties';

export interface Mismatch extends Omit<Property, 'value'> {
  readonly expected: PropertyValue | undefined;
  readonly actual: PropertyValue | undefined;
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

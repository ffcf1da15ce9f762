import type { BlockStateDefinition } from '../block';
import { createLazyValue } from '../../lazy/createLazyValue';
import blockStateRows from './blockStates.generated.json';
import dataValueRows from './dataValues.generated.json';
import entityFamilyRows from './entityFamilies.generated.json';
import legacyItemRows from './legacyItems.generated.json';
import legacyStateRows from './legacyStates.generated.json';
import registryRows from './registries.generated.json';
import stackSizeRows from './stackSizes.generated.json';
import type { BlockUpgrade, LegacyStates, RegistryRow, SharedRow } from './tableRows';

// TypeScript infers neither tuples nor records from JSON, so those tables assert the generator's row type.

export const getBlockStateTable = createLazyValue(() =>
  indexRows<readonly BlockStateDefinition[]>(blockStateRows),
);

export const getLegacyStateTable = createLazyValue(() =>
  indexRows(legacyStateRows as unknown as SharedRow<LegacyStates>[]),
);

export const getDataValueTable = createLazyValue(() =>
  indexRows(dataValueRows as unknown as SharedRow<readonly BlockUpgrade[]>[]),
);

export const getLegacyItemTable = createLazyValue(() =>
  indexRows(legacyItemRows as unknown as SharedRow<Readonly<Record<number, string>>>[]),
);

export const getStackSizeTable = createLazyValue(() => indexRows(stackSizeRows));

export const getEntityFamilyTable = createLazyValue(() => indexRows(entityFamilyRows));

export function getRegistryRows(): readonly RegistryRow[] {
  return registryRows as unknown as RegistryRow[];
}

export function indexRows<Value>(rows: readonly SharedRow<Value>[]): ReadonlyMap<string, Value> {
  const valuesById = new Map<string, Value>();
  for (const { ids, value } of rows) {
    for (const id of ids) valuesById.set(id, value);
  }
  return valuesById;
}

import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';
import type { SharedRow } from '../../src/core/catalog/tables/tableRows';
import { groupIdsByValue } from './groupIdsByValue';
import { LEGACY_ITEM_NAMES } from './legacyNames';
import type { ItemUpgradeSchema, Sources } from './loadSources';

/** Spawn eggs have the highest data values that stand for another item. */
const MAX_REMAPPED_DATA_VALUE = 255;

/** Lists the items that do not stack to 64. */
export function createStackSizeTable({ latestRelease }: Sources): SharedRow<number>[] {
  return groupIdsByValue([...latestRelease.stackSizes].filter(([, stackSize]) => stackSize !== 64));
}

/** For each item name, the current id by data value. A data value that is absent does not change the id. */
export function createLegacyItemTable(sources: Sources): SharedRow<Record<number, string>>[] {
  const names = new Set([...LEGACY_ITEM_NAMES, ...sources.latestRelease.stackSizes.keys()]);
  const entries = [...names].map((name) => {
    const defaultId = upgradeItem(name, 0, sources.itemUpgradeSchemas);
    const unmappedId = upgradeItem(name, MAX_REMAPPED_DATA_VALUE + 1, sources.itemUpgradeSchemas);
    const idsByDataValue: Record<number, string> = { 0: defaultId };
    for (let dataValue = 1; dataValue <= MAX_REMAPPED_DATA_VALUE; dataValue++) {
      const id = upgradeItem(name, dataValue, sources.itemUpgradeSchemas);
      if (id !== defaultId && id !== unmappedId) idsByDataValue[dataValue] = id;
    }
    return [name, idsByDataValue] as const;
  });
  return groupIdsByValue(entries.filter(([name, ids]) => Object.values(ids).some((id) => id !== name)));
}

function upgradeItem(name: string, dataValue: number, schemas: readonly ItemUpgradeSchema[]): string {
  let item = { id: `minecraft:${name}`, dataValue };
  for (const { remappedMetas, renamedIds } of schemas) {
    const remappedId = remappedMetas?.[item.id]?.[item.dataValue];
    item =
      remappedId === undefined
        ? { ...item, id: renamedIds?.[item.id] ?? item.id }
        : { id: remappedId, dataValue: 0 };
  }
  return normalizeIdentifier(item.id);
}

import type { SharedRow } from '../../src/core/catalog/tables/tableRows';

/** Stores each distinct value once, with the ids that have it. */
export function groupIdsByValue<Value>(
  entries: readonly (readonly [id: string, value: Value])[],
): SharedRow<Value>[] {
  const rows = new Map<string, { ids: string[]; value: Value }>();
  for (const [id, value] of entries.toSorted(([first], [second]) => (first < second ? -1 : 1))) {
    const key = JSON.stringify(value);
    const row = rows.get(key) ?? { ids: [], value };
    row.ids.push(id);
    rows.set(key, row);
  }
  return [...rows.values()];
}

/** Writes src/core/catalog/tables. docs/catalog.md says how to prepare the sources directory. */
import { writeFileSync } from 'node:fs';
import { createBlockStateTable } from './catalog/createBlockStateTable';
import { createEntityFamilyTable } from './catalog/createEntityFamilyTable';
import { createLegacyItemTable, createStackSizeTable } from './catalog/createItemTables';
import { createDataValueTable, createLegacyStateTable } from './catalog/createLegacyBlockTables';
import { createRegistryTable } from './catalog/createRegistryTable';
import { loadSources } from './catalog/loadSources';

const [sourcesDirectory] = process.argv.slice(2);
if (sourcesDirectory === undefined) {
  throw new Error('Usage: npm run catalog -- <sourcesDirectory>');
}

const sources = loadSources(sourcesDirectory);
writeTable('registries', createRegistryTable(sources));
writeTable('blockStates', createBlockStateTable(sources));
writeTable('legacyStates', createLegacyStateTable(sources));
writeTable('dataValues', createDataValueTable(sources));
writeTable('stackSizes', createStackSizeTable(sources));
writeTable('legacyItems', createLegacyItemTable(sources));
writeTable('entityFamilies', createEntityFamilyTable(sources));

/** Writes one row a line, so that a diff shows which rows a game version changed. */
function writeTable(tableName: string, rows: readonly object[]): void {
  const path = `src/core/catalog/tables/${tableName}.generated.json`;
  writeFileSync(path, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`${path}: ${rows.length} rows`);
}

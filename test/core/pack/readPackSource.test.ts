import { readPackSource } from '../../../src/core/pack/readPackSource';
import { createManifest, createTestPack } from './packFixtures';

it('keys functions by their name', () => {
  const source = readPackSource(createTestPack({ 'functions/a/b.mcfunction': '\ufeffsay a\r\n' }));
  expect(source.functions.get('a/b')).toEqual({ path: 'functions/a/b.mcfunction', text: 'say a\n' });
});

it('takes the engine version from the manifest', () => {
  const manifest = createManifest({ header: { min_engine_version: [1, 17, 0] } });
  expect(readPackSource(createTestPack({ 'manifest.json': manifest })).engineVersion).toEqual([1, 17, 0]);
});

it('assumes 1.21.0 while the manifest is unreadable', () => {
  expect(readPackSource(createTestPack({ 'manifest.json': '{' })).engineVersion).toEqual([1, 21, 0]);
});

it('collects the identifiers that the pack adds to the game', () => {
  const files = createTestPack({
    'entities/mobs/yeti.json': '{ "minecraft:entity": { "description": { "identifier": "snow:yeti" } } }',
    'entities/pig.json': '{ "minecraft:entity": { "description": { "identifier": "minecraft:pig" } } }',
  });
  expect(readPackSource(files).customIdentifiers.entities).toEqual(['snow:yeti']);
});

it.each([
  ['structures/snow/igloo.mcstructure', '', { structures: ['snow:igloo'] }],
  ['loot_tables/chests/igloo.json', '{}', { lootTables: ['chests/igloo'] }],
  [
    'entities/yeti.json',
    '{ "minecraft:type_family": { "family": ["yeti", "mob"] } }',
    { entityFamilies: ['yeti', 'mob'] },
  ],
  [
    'entities/yeti.json',
    '{ "events": { "snow:melt": { "add": { "component_groups": [] } } } }',
    { entityEvents: ['snow:melt'] },
  ],
])('reads the names that %s defines', (path, text, expected) => {
  expect(readPackSource(createTestPack({ [path]: text })).customIdentifiers).toMatchObject(expected);
});

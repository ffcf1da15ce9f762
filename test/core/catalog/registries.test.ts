import {
  findBedrockIdentifier,
  getEntityFamilies,
  getIdentifierVersion,
  getJavaNames,
  getMaxEnchantmentLevel,
  hasIdentifier,
  listIdentifiers,
  REGISTRY_NAMES,
} from '../../../src/core/catalog';

it.each(REGISTRY_NAMES)('lists names for the %s registry', (registryName) => {
  expect(listIdentifiers(registryName).length).toBeGreaterThan(5);
});

it.each([
  ['block', 'oak_planks'],
  ['block', 'wool'],
  ['block', 'element_1'],
  ['item', 'appleenchanted'],
  ['entity', 'item'],
  ['tool', 'mainhand'],
  ['cameraPreset', 'free'],
] as const)('accepts the %s %s', (registryName, id) => {
  expect(hasIdentifier(registryName, id)).toBe(true);
});

it.each([
  ['block', 'diamond_sword'],
  ['block', 'constructor'],
  ['item', 'water'],
  ['enchantment', 'sweeping_edge'],
] as const)('refuses the %s %s', (registryName, id) => {
  expect(hasIdentifier(registryName, id)).toBe(false);
});

it('does not list legacy names', () => {
  expect(listIdentifiers('block')).not.toContain('wool');
});

describe('getIdentifierVersion', () => {
  it('dates a block that came after 1.21.0', () => {
    expect(getIdentifierVersion('block', 'pale_oak_log')).toEqual([1, 21, 50]);
  });

  it('does not date a block that 1.21.0 has under another name', () => {
    expect(getIdentifierVersion('block', 'stone_bricks')).toBeUndefined();
  });
});

describe('Java names', () => {
  it.each([
    ['block', 'note_block', 'noteblock'],
    ['block', 'repeater', 'unpowered_repeater'],
    ['item', 'oak_door', 'wooden_door'],
    ['entity', 'zombified_piglin', 'zombie_pigman'],
    ['effect', 'hero_of_the_village', 'village_hero'],
  ] as const)('map the %s %s to %s', (registryName, javaId, expected) => {
    expect(findBedrockIdentifier(registryName, javaId)).toBe(expected);
  });

  it('map only refused names to accepted ones', () => {
    const wrongMappings = REGISTRY_NAMES.flatMap((registryName) =>
      [...getJavaNames(registryName)].filter(
        ([javaId, id]) => hasIdentifier(registryName, javaId) || !hasIdentifier(registryName, id),
      ),
    );
    expect(wrongMappings).toEqual([]);
  });
});

it('has a maximum level for every enchantment', () => {
  expect(listIdentifiers('enchantment').filter((id) => !getMaxEnchantmentLevel(id))).toEqual([]);
});

it('puts zombies in the monster family', () => {
  expect(getEntityFamilies('zombie')).toContain('monster');
});

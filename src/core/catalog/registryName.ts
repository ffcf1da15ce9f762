/** The game refuses a name in the `minecraft` namespace that one of these registries lacks. */
const CLOSED_REGISTRY_NAMES = [
  'block',
  'item',
  'tool',
  'entity',
  'effect',
  'enchantment',
  'biome',
  'structureFeature',
  'cameraPreset',
] as const;

/** Packs add names to these without a namespace, so they serve completion only. */
const OPEN_REGISTRY_NAMES = [
  'sound',
  'music',
  'particle',
  'entityEvent',
  'entityFamily',
  'animation',
  'fog',
  'lootTable',
  'recipe',
  'commandName',
] as const;

export const REGISTRY_NAMES = [...CLOSED_REGISTRY_NAMES, ...OPEN_REGISTRY_NAMES];

export type RegistryName = (typeof REGISTRY_NAMES)[number];

const CLOSED_REGISTRIES: ReadonlySet<RegistryName> = new Set(CLOSED_REGISTRY_NAMES);

export function isClosedRegistry(registryName: RegistryName): boolean {
  return CLOSED_REGISTRIES.has(registryName);
}

/** Commands write effects and enchantments without `minecraft:`. */
export function acceptsNamespace(registryName: RegistryName): boolean {
  return registryName !== 'effect' && registryName !== 'enchantment';
}

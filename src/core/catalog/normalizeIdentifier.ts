const VANILLA_PREFIX = 'minecraft:';

/** Converts a name as written to the form that keys the catalog: lower case, without `minecraft:`. */
export function normalizeIdentifier(name: string): string {
  const id = name.toLowerCase();
  return id.startsWith(VANILLA_PREFIX) ? id.slice(VANILLA_PREFIX.length) : id;
}

/** Tells whether a normalized `id` is in an add-on's namespace. */
export function isCustomIdentifier(id: string): boolean {
  return id.includes(':');
}

/** Bedrock's keys for the lower and upper bound of each Java Edition range. */
const BOUND_KEYS = new Map<string, readonly [string, string]>([
  ['distance', ['rm', 'r']],
  ['level', ['lm', 'l']],
  ['x_rotation', ['rxm', 'rx']],
  ['y_rotation', ['rym', 'ry']],
]);

export const JAVA_SELECTOR_KEYS: ReadonlySet<string> = new Set([
  ...BOUND_KEYS.keys(),
  ...['gamemode', 'limit', 'sort', 'team', 'nbt', 'predicate', 'advancements'],
]);

/** One `key=value` pair. Commas inside quotes and braces do not end it. */
const FILTER_PATTERN = /(?:"[^"]*"?|\{[^}]*\}?|[^,"{]+)+/g;

/** Converts the text between a selector's brackets. A pair without a Bedrock form is kept as it is. */
export function convertJavaFilters(filtersText: string): string {
  const filters = filtersText.match(FILTER_PATTERN) ?? [];
  const isFurthestFirst = filters.some((filter) => /^ *sort *= *furthest/.test(filter));
  return filters.flatMap((filter) => convertFilter(filter, isFurthestFirst)).join(',');
}

function convertFilter(filter: string, isFurthestFirst: boolean): string[] {
  const [key = '', value = ''] = filter.split('=').map((part) => part.trim());
  if (key === 'gamemode') return [`m=${value}`];
  if (key === 'limit') return [isFurthestFirst ? `c=-${value}` : `c=${value}`];
  // Bedrock always sorts by distance, and a negative count reverses the order.
  if (key === 'sort' && value !== 'random') return [];

  const boundKeys = BOUND_KEYS.get(key);
  if (!boundKeys) return [filter];
  const [min, max = min] = value.split('..');
  return [min, max].flatMap((bound, index) => (bound ? [`${boundKeys[index]}=${bound}`] : []));
}

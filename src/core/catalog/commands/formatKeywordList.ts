/** Writes a table's entries in the catalog's notation: `(camera|jump@1.21.50)`. */
export function formatKeywordList(entries: Iterable<readonly [string, { since?: string }]>): string {
  const keywords = [...entries].map(([name, { since }]) => (since === undefined ? name : `${name}@${since}`));
  return `(${keywords.join('|')})`;
}

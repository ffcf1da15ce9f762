/** Reduces `text` to `[a-z0-9_]`, which every platform of the game accepts in a path. May return ''. */
export function createSlug(text: string, maxLength: number): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, maxLength)
    .replace(/^_|_$/g, '');
}

import { createScanner, getLocation } from 'jsonc-parser/lib/esm/main.js';

export interface JsonCaret {
  /** The start of the typed token within the JSON. */
  readonly from: number;
  readonly role: 'key' | 'value' | 'element';
  /** The key that holds the object of a `key`, the `value` itself, or the array of an `element`. */
  readonly parentKey: string | undefined;
}

const TYPED_TOKEN_PATTERN = /^["\w@*#]/;
const CLOSED_STRING_PATTERN = /^"[^"]*"/;

/** Describes the end of unfinished JSON. Returns undefined where only punctuation may follow. */
export function findJsonCaret(json: string): JsonCaret | undefined {
  const scanner = createScanner(json);
  while (scanner.getPosition() < json.length) scanner.scan();
  const lastToken = json.slice(scanner.getTokenOffset());
  if (CLOSED_STRING_PATTERN.test(lastToken)) return undefined;

  const from = TYPED_TOKEN_PATTERN.test(lastToken) ? scanner.getTokenOffset() : json.length;
  const precedingJson = json.slice(0, from).trimEnd();
  if (!/[{[,:]$/.test(precedingJson)) return undefined;

  // getLocation needs a complete token at the offset, so an empty string replaces the typed one.
  const { path, isAtPropertyKey } = getLocation(`${precedingJson}""`, precedingJson.length + 1);
  const parentPath = isAtPropertyKey ? path.slice(0, -1) : path;
  const parentKey = parentPath.filter((segment) => typeof segment === 'string').at(-1);
  if (isAtPropertyKey) return { from, role: 'key', parentKey };
  return { from, role: typeof path.at(-1) === 'number' ? 'element' : 'value', parentKey };
}

import {
  applyEdits,
  findNodeAtLocation,
  modify,
  parse,
  parseTree,
  type JSONPath,
  type ParseError,
} from 'jsonc-parser/lib/esm/main.js';

export type JsonResult =
  | { readonly kind: 'parsed'; readonly value: unknown }
  | { readonly kind: 'invalidJson'; readonly line: number };

/** Parses JSON as packs write it: with comments and trailing commas. `line` starts at 1. */
export function parseJson(text: string): JsonResult {
  const errors: ParseError[] = [];
  try {
    const value: unknown = parse(text, errors, { allowTrailingComma: true });
    if (errors.length === 0) return { kind: 'parsed', value };
  } catch (error) {
    // The parser is recursive, so thousands of nested brackets overflow the stack.
    if (!(error instanceof RangeError)) throw error;
  }
  return { kind: 'invalidJson', line: getLineNumber(text, errors[0]?.offset ?? 0) };
}

/**
 * Sets the value at `path` and leaves the rest of `text`, with its comments, unchanged.
 * The index -1 appends to an array.
 */
export function setJsonValue(text: string, path: JSONPath, value: unknown): string {
  const root = parseTree(text);
  const node = root && findNodeAtLocation(root, path);
  if (node)
    return text.slice(0, node.offset) + formatJson(value).trimEnd() + text.slice(node.offset + node.length);

  const indentation = /^[ \t]+/m.exec(text)?.[0] ?? '  ';
  const formattingOptions = { insertSpaces: indentation.startsWith(' '), tabSize: indentation.length };
  return applyEdits(text, modify(text, path, value, { formattingOptions }));
}

/** Serializes a new JSON file, with each array of numbers on one line. */
export function formatJson(value: unknown): string {
  const text = JSON.stringify(value, undefined, 2);
  return `${text.replace(/\[\n[\d,\s]+\]/g, (array) => array.replace(/\s/g, '').replaceAll(',', ', '))}\n`;
}

export function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

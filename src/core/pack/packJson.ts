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
  const { value, errorOffset } = parsePartialJson(text);
  if (errorOffset === undefined) return { kind: 'parsed', value };
  return { kind: 'invalidJson', line: getLineNumber(text, errorOffset) };
}

/** Continues after a syntax error, so `value` holds whatever was readable. */
export function parsePartialJson(text: string): { value: unknown; errorOffset?: number } {
  const errors: ParseError[] = [];
  try {
    return { value: parse(text, errors, { allowTrailingComma: true }), errorOffset: errors[0]?.offset };
  } catch {
    // The parser is recursive, so thousands of nested brackets overflow the stack.
    return { value: undefined, errorOffset: 0 };
  }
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

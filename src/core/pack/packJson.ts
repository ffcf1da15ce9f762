import {
  applyEdits,
  getNodeValue,
  modify,
  parseTree,
  visit,
  type JSONPath,
  type Node,
  type ParseError,
} from 'jsonc-parser/lib/esm/main.js';

export type JsonResult =
  | { readonly kind: 'parsed'; readonly value: unknown }
  | { readonly kind: 'invalidJson'; readonly line: number };

/** Parsing and serializing recurse once per level. Deeper text counts as invalid. */
const MAX_NESTING_DEPTH = 128;

/** Parses JSON as packs write it: with comments and trailing commas. `line` starts at 1. */
export function parseJson(text: string): JsonResult {
  const { value, errorOffset } = parsePartialJson(text);
  if (errorOffset === undefined) return { kind: 'parsed', value };
  return { kind: 'invalidJson', line: getLineNumber(text, errorOffset) };
}

/** Continues after a syntax error, so `value` holds whatever was readable. */
export function parsePartialJson(text: string): { value: unknown; errorOffset?: number } {
  try {
    assertNestingDepth(text);
  } catch {
    return { value: undefined, errorOffset: 0 };
  }
  const errors: ParseError[] = [];
  const root = parseTree(text, errors, { allowTrailingComma: true });
  return { value: root && getNodeValue(root), errorOffset: errors[0]?.offset };
}

/** Of a repeated key it finds the last, as `parseJson` does. jsonc-parser's own lookup finds the first. */
export function findJsonNode(text: string, path: JSONPath): Node | undefined {
  return path.reduce(findChildNode, parseTree(text));
}

/**
 * Sets the value at `path` and leaves the rest of `text`, with its comments, unchanged.
 * The parent of `path` must exist. The index -1 appends to an array.
 */
export function setJsonValue(text: string, path: JSONPath, value: unknown): string {
  const node = findJsonNode(text, path);
  if (node) return replaceNode(text, node, formatJson(value));

  const parent = findJsonNode(text, path.slice(0, -1));
  if (!parent) throw new RangeError(`path must have a parent in text, got ${JSON.stringify(path)}`);
  // `modify` sees only the parent, so it cannot follow the wrong one of two equal keys.
  const parentLine = text.slice(text.lastIndexOf('\n', parent.offset) + 1);
  const parentIndentation = parentLine.slice(0, parentLine.search(/\S/));
  const parentText = parentIndentation + text.slice(parent.offset, parent.offset + parent.length);

  const indentation = /^[ \t]+/m.exec(text)?.[0] ?? '  ';
  const formattingOptions = { insertSpaces: indentation.startsWith(' '), tabSize: indentation.length };
  const edits = modify(parentText, path.slice(-1), value, { formattingOptions });
  return replaceNode(text, parent, applyEdits(parentText, edits));
}

/** Serializes a new JSON file, with each array of numbers on one line. */
export function formatJson(value: unknown): string {
  const text = JSON.stringify(value, undefined, 2);
  return `${text.replace(/\[\n[\d,\s]+\]/g, (array) => array.replace(/\s/g, '').replaceAll(',', ', '))}\n`;
}

export function getLineNumber(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

/** Throwing is the only way to stop `visit` before it overflows the stack. */
function assertNestingDepth(text: string): void {
  let depth = 0;
  function enterLevel(): void {
    depth += 1;
    if (depth > MAX_NESTING_DEPTH) throw new RangeError(`text must nest at most ${MAX_NESTING_DEPTH} levels`);
  }
  function exitLevel(): void {
    depth -= 1;
  }
  visit(text, {
    onObjectBegin: enterLevel,
    onArrayBegin: enterLevel,
    onObjectEnd: exitLevel,
    onArrayEnd: exitLevel,
  });
}

function findChildNode(parent: Node | undefined, key: string | number): Node | undefined {
  if (typeof key === 'number') return parent?.type === 'array' ? parent.children?.[key] : undefined;
  if (parent?.type !== 'object') return undefined;
  return parent.children?.findLast((property) => property.children?.[0]?.value === key)?.children?.[1];
}

function replaceNode(text: string, { offset, length }: Node, nodeText: string): string {
  return text.slice(0, offset) + nodeText.trim() + text.slice(offset + length);
}

import { findJsonNode, formatJson, getLineNumber, parseJson, setJsonValue } from './packJson';

export interface TickEntry {
  readonly functionName: string;
  /** Starts at 1. */
  readonly line: number;
  /** The columns of the name within its line, without the quotes. They start at 0, and `to` is exclusive. */
  readonly from: number;
  readonly to: number;
}

export type TickJsonResult =
  | { readonly kind: 'parsed'; readonly entries: readonly TickEntry[] }
  | { readonly kind: 'invalidJson'; readonly line: number }
  /** `values` is missing or is not an array of strings. */
  | { readonly kind: 'invalidValues'; readonly line: number };

export function readTickJson(text: string): TickJsonResult {
  const json = parseJson(text);
  if (json.kind === 'invalidJson') return json;
  const values = findJsonNode(text, ['values']);
  if (values?.type !== 'array')
    return { kind: 'invalidValues', line: getLineNumber(text, values?.offset ?? 0) };

  const entries: TickEntry[] = [];
  let line = 1;
  let lineStart = 0;
  let previousOffset = 0;
  for (const { value, offset, length } of values.children ?? []) {
    for (const lineEnd of text.slice(previousOffset, offset).matchAll(/\n/g)) {
      line += 1;
      lineStart = previousOffset + lineEnd.index + 1;
    }
    previousOffset = offset;
    if (typeof value !== 'string') return { kind: 'invalidValues', line };
    const from = offset + 1 - lineStart;
    entries.push({ functionName: value, line, from, to: from + length - 2 });
  }
  return { kind: 'parsed', entries };
}

/** The functions that run every tick. A missing or invalid file runs none. */
export function getTickFunctionNames(text: string | undefined): string[] {
  const result = readTickJson(text ?? '');
  return result.kind === 'parsed' ? result.entries.map((entry) => entry.functionName) : [];
}

/**
 * Returns tick.json with `functionName` listed once. Pass undefined when the file does not exist.
 * Returns undefined when `text` is invalid, because rewriting it would discard the author's entries.
 */
export function addTickFunction(text: string | undefined, functionName: string): string | undefined {
  if (!text?.trim()) return formatJson({ values: [functionName] });
  if (readTickJson(text).kind !== 'parsed') return undefined;
  if (getTickFunctionNames(text).includes(functionName)) return text;
  return setJsonValue(text, ['values', -1], functionName);
}

export function removeTickFunction(text: string, functionName: string): string {
  const functionNames = getTickFunctionNames(text);
  if (!functionNames.includes(functionName)) return text;
  const remainingNames = functionNames.filter((name) => name !== functionName);
  return setJsonValue(text, ['values'], remainingNames);
}

import { findNodeAtLocation, type JSONPath, parseTree } from 'jsonc-parser/lib/esm/main.js';
import { isJsonObject } from '../../json/isJsonObject';
import { createWarning, type Problem } from '../diagnostic';
import type { JsonNode, ValueParameter } from '../syntaxTree';
import { getRangeText, type TextRange } from '../textRange';
import { ITEM_COMPONENTS_SHAPE, type JsonShape, RAWTEXT_SHAPE } from './jsonShapes';
import type { LineCheck } from './LineCheck';

/** An object with one of these keys is a component that only lacks its `rawtext` wrapper. */
const COMPONENT_KEYS = ['text', 'selector', 'score', 'translate'];

const OBJECTIVE_PATTERN = /"objective" *: *"([^"\\]+)(?=")/g;

interface ShapeProblem {
  readonly problem: Problem;
  readonly path: JSONPath;
}

/** Reports the first value that has the wrong shape. The game notices it only when the command runs. */
export function checkJson(check: LineCheck, json: JsonNode, parameter: ValueParameter): void {
  const { text, diagnostics } = check;
  const { value } = json;
  if (!isJsonObject(value)) return;
  if (parameter.type === 'rawtext' && !('rawtext' in value) && COMPONENT_KEYS.some((key) => key in value)) {
    diagnostics.push(createWarning(json, { code: 'missingRawtext' }));
    return;
  }
  const found = findProblem(value, parameter.type === 'rawtext' ? RAWTEXT_SHAPE : ITEM_COMPONENTS_SHAPE);
  if (found) diagnostics.push(createWarning(locateProblem(text, json, found), found.problem));
  else addObjectiveReferences(check, json);
}

function addObjectiveReferences({ text, references }: LineCheck, json: JsonNode): void {
  OBJECTIVE_PATTERN.lastIndex = json.from;
  for (let match = OBJECTIVE_PATTERN.exec(text); match; match = OBJECTIVE_PATTERN.exec(text)) {
    const name = match[1] ?? '';
    const to = OBJECTIVE_PATTERN.lastIndex;
    references.push({ kind: 'objective', name, from: to - name.length, to });
  }
}

function findProblem(value: unknown, shape: JsonShape): ShapeProblem | undefined {
  if (typeof value === 'string' && shape.isValidString?.(value)) return undefined;
  if (typeof value === 'string' && shape.registry)
    return { problem: { code: 'unknownIdentifier', registry: shape.registry, name: value }, path: [] };
  if (Array.isArray(value) && shape.getItemShape && value.length >= (shape.minItemCount ?? 0))
    return findItemProblem(value, shape.getItemShape());
  if (isJsonObject(value) && shape.properties)
    return findPropertyProblem(value, shape.properties, shape.requiredKeys);
  return { problem: { code: 'invalidJsonValue', example: shape.example }, path: [] };
}

function findItemProblem(items: readonly unknown[], itemShape: JsonShape): ShapeProblem | undefined {
  for (let index = 0; index < items.length; index++) {
    const found = findProblem(items[index], itemShape);
    if (found) return { ...found, path: [index, ...found.path] };
  }
  return undefined;
}

function findPropertyProblem(
  object: Record<string, unknown>,
  properties: ReadonlyMap<string, JsonShape>,
  requiredKeys: readonly string[] | undefined,
): ShapeProblem | undefined {
  for (const name of Object.keys(object)) {
    const shape = properties.get(name);
    if (!shape)
      return { problem: { code: 'unknownKey', name, choices: [...properties.keys()] }, path: [name] };
    const found = findProblem(object[name], shape);
    if (found) return { ...found, path: [name, ...found.path] };
  }
  const name = requiredKeys?.find((key) => !(key in object));
  return name === undefined ? undefined : { problem: { code: 'missingKey', name }, path: [] };
}

/** Returns the range of the value at the problem's path, or of an unknown key or name without its quotes. */
function locateProblem(text: string, json: JsonNode, { problem, path }: ShapeProblem): TextRange {
  const root = parseTree(getRangeText(text, json));
  const valueNode = root && findNodeAtLocation(root, path);
  const keyNode = problem.code === 'unknownKey' ? valueNode?.parent?.children?.[0] : undefined;
  const node = keyNode ?? valueNode;
  if (!node) return json;
  const from = json.from + node.offset;
  const quoteLength = keyNode || problem.code === 'unknownIdentifier' ? 1 : 0;
  return { from: from + quoteLength, to: from + node.length - quoteLength };
}

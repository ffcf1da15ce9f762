import { createError, createWarning } from '../diagnostic';
import { findUnclosedSymbol } from '../parser/brackets';
import { createUnclosedError } from '../parser/createUnclosedError';
import type {
  Argument,
  MessageNode,
  PositionNode,
  RangeNode,
  StringNode,
  ValueParameter,
} from '../syntaxTree';
import { checkBlockStates } from './checkBlockStates';
import { checkIdentifier } from './checkIdentifier';
import { checkJson } from './checkJson';
import { checkFilterGroup, checkItemFilters, checkSelector } from './checkSelector';
import { checkAvailability, checkBounds, type LineCheck } from './LineCheck';

const MIN_INT32 = -(2 ** 31);
const MAX_INT32 = 2 ** 31 - 1;

/** Applies the rules that depend on one argument only. */
export function checkArgument(check: LineCheck, { parameter, value }: Argument): void {
  switch (value.kind) {
    case 'keyword':
      return checkAvailability(check, value, parameter.keywords?.get(value.value)?.since);
    case 'string':
      return checkString(check, value, parameter);
    case 'selector':
      return checkSelector(check, value, parameter);
    case 'position':
      return checkPosition(check, value);
    case 'block':
      checkIdentifier(check, value, value.name, 'block');
      return checkBlockStates(check, value);
    case 'number':
      return parameter.type === 'float'
        ? checkBounds(check, value, parameter.min ?? -Infinity, parameter.max ?? Infinity)
        : checkBounds(check, value, parameter.min ?? MIN_INT32, parameter.max ?? MAX_INT32);
    case 'range':
      return checkRange(check, value);
    case 'filterGroup':
      return checkFilterGroup(check, value);
    case 'filterList':
      return value.groups.forEach((group) => checkItemFilters(check, group));
    case 'json':
      return checkJson(check, value, parameter);
    case 'message':
      return checkMessage(check, value);
  }
}

function checkString(check: LineCheck, node: StringNode, { type, registry }: ValueParameter): void {
  if (registry) {
    checkIdentifier(check, node, node.value, registry);
  } else if (type === 'objective' || type === 'functionPath') {
    const kind = type === 'objective' ? 'objective' : 'function';
    check.references.push({ kind, name: node.value, from: node.from, to: node.to });
  } else if (type === 'tag') {
    checkTag(check, node);
  } else if (type === 'axes') {
    checkAxes(check, node);
  }
}

function checkPosition(check: LineCheck, position: PositionNode): void {
  const isLocal = position.x.mode === 'local';
  if (isLocal !== (position.y.mode === 'local') || isLocal !== (position.z.mode === 'local')) {
    check.diagnostics.push(createError(position, { code: 'mixedCoordinates' }));
  }
}

function checkRange(check: LineCheck, { from, to, min, max }: RangeNode): void {
  if (min > max) {
    check.diagnostics.push(createWarning({ from, to }, { code: 'reversedRange' }));
    return;
  }
  const lowest = min === -Infinity ? max : min;
  const highest = max === Infinity ? min : max;
  if (lowest >= MIN_INT32 && highest <= MAX_INT32) return;
  checkBounds(check, { from, to, value: lowest < MIN_INT32 ? lowest : highest }, MIN_INT32, MAX_INT32);
}

/** The game probably reads a bare number as a number, and so not as a tag. */
function checkTag(check: LineCheck, tag: StringNode): void {
  if (!tag.isQuoted && /^-?\d+$/.test(tag.value))
    check.diagnostics.push(createWarning(tag, { code: 'missingQuotes' }));
}

function checkAxes(check: LineCheck, axes: StringNode): void {
  if (/^[xyz]+$/i.test(axes.value) && new Set(axes.value.toLowerCase()).size === axes.value.length) return;
  check.diagnostics.push(createError(axes, { code: 'invalidArgument', expected: { type: 'axes' } }));
}

/** The game runs such a line, so this is no syntax error of the parser, and the preview runs it too. */
function checkMessage({ text, diagnostics }: LineCheck, message: MessageNode): void {
  if (!/[[{]/.test(message.value) || diagnostics.some(({ code }) => code === 'unbalancedBrace')) return;
  const unclosedSymbol = findUnclosedSymbol(text, message.from);
  // A lone quote is ordinary text, as in `say 5" of snow`.
  if (unclosedSymbol && text[unclosedSymbol.offset] !== '"')
    diagnostics.push(createUnclosedError(text, unclosedSymbol));
}

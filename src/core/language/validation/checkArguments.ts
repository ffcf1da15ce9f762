import { createError, createWarning } from '../diagnostic';
import { findUnclosedSymbol } from '../parser/brackets';
import { createUnclosedError } from '../parser/createUnclosedError';
import { SCORE_OBJECTIVE_PARAMETER, SCORE_RANGE_PARAMETER } from '../parser/selectorParameters';
import type {
  Argument,
  Filter,
  FilterGroupNode,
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

/**
 * Applies the rules that depend on one argument only, in text order, also to the filters inside each argument.
 * One `switch` selects the rule and descends, which saves the two calls per argument of `forEachArgument`.
 */
export function checkArguments(check: LineCheck, list: readonly (Argument | Filter)[]): void {
  for (let index = 0, argument = list[0]; argument; argument = list[++index]) {
    const { parameter, value } = argument;
    switch (value.kind) {
      case 'keyword':
        if (parameter.hasVersionedKeyword)
          checkAvailability(check, value, parameter.keywords?.get(value.value)?.since);
        break;
      case 'string':
        checkString(check, value, parameter);
        break;
      case 'selector':
        checkSelector(check, value, parameter);
        if (value.filters.length > 0) checkArguments(check, value.filters);
        break;
      case 'number':
        if (parameter.type === 'float')
          checkBounds(check, value, parameter.min ?? -Infinity, parameter.max ?? Infinity);
        else checkBounds(check, value, parameter.min ?? MIN_INT32, parameter.max ?? MAX_INT32);
        break;
      case 'position':
        checkPosition(check, value);
        break;
      case 'block':
        checkIdentifier(check, value, value.name, 'block');
        checkBlockStates(check, value);
        break;
      case 'range':
        if (parameter === SCORE_RANGE_PARAMETER && 'key' in argument)
          checkString(check, argument.key, SCORE_OBJECTIVE_PARAMETER);
        checkRange(check, value);
        break;
      case 'filterGroup':
        checkFilterGroup(check, value);
        checkArguments(check, value.filters);
        break;
      case 'filterList':
        checkItemGroups(check, value.groups);
        break;
      case 'json':
        checkJson(check, value, parameter);
        break;
      case 'message':
        checkMessage(check, value);
    }
  }
}

function checkItemGroups(check: LineCheck, groups: readonly FilterGroupNode[]): void {
  for (const group of groups) {
    checkItemFilters(check, group);
    checkArguments(check, group.filters);
  }
}

function checkMessage(check: LineCheck, message: MessageNode): void {
  checkMessageBrackets(check, message);
  for (const selector of message.selectors) checkArguments(check, selector.filters);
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
  // Digits and `-` sort before the letters, so most tags skip the pattern.
  if (!tag.isQuoted && tag.value < 'A' && /^-?\d+$/.test(tag.value))
    check.diagnostics.push(createWarning(tag, { code: 'missingQuotes' }));
}

function checkAxes(check: LineCheck, axes: StringNode): void {
  if (/^[xyz]+$/i.test(axes.value) && new Set(axes.value.toLowerCase()).size === axes.value.length) return;
  check.diagnostics.push(createError(axes, { code: 'invalidArgument', expected: { type: 'axes' } }));
}

/** The game runs such a line, so this is no syntax error of the parser, and the preview runs it too. */
function checkMessageBrackets({ text, diagnostics }: LineCheck, message: MessageNode): void {
  if (!/[[{]/.test(message.value) || diagnostics.some(({ code }) => code === 'unbalancedBrace')) return;
  const unclosedSymbol = findUnclosedSymbol(text, message.from);
  // A lone quote is ordinary text, as in `say 5" of snow`.
  if (unclosedSymbol && text[unclosedSymbol.offset] !== '"')
    diagnostics.push(createUnclosedError(text, unclosedSymbol));
}

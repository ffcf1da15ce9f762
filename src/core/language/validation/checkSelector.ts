import { normalizeIdentifier } from '../../catalog';
import { createError, createWarning, hasError } from '../diagnostic';
import { type FilterParameter, SELECTOR_VARIABLES } from '../parser/selectorParameters';
import type { Filter, FilterGroupNode, SelectorNode, ValueParameter } from '../syntaxTree';
import { checkAvailability, type LineCheck } from './LineCheck';

/** The key of the upper bound, by the key of the lower bound. Yaw wraps around, so `rym` may exceed `ry`. */
const UPPER_BOUND_KEYS = new Map([
  ['rm', 'r'],
  ['lm', 'l'],
  ['rxm', 'rx'],
]);

/** Whether the game refuses a second use of these keys is uncertain. */
const UNCERTAIN_REPEAT_KEYS = ['l', 'lm'];

/** The command fails when one of these parameters selects several entities. */
const SINGLE_TARGET_PARAMETERS = ['destination', 'damager', 'ride'];

export function checkSelector(check: LineCheck, selector: SelectorNode, parameter: ValueParameter): void {
  const { from, variable, filters } = selector;
  // No rule concerns a bare `@s`, the most frequent selector.
  if (variable === 's' && filters.length === 0) return;
  const definition = SELECTOR_VARIABLES.get(variable);
  if (definition?.since) checkAvailability(check, { from, to: from + 1 + variable.length }, definition.since);
  if (parameter.type === 'playerTarget' && !definition?.isAlwaysPlayer && selectsNonPlayers(selector)) {
    check.diagnostics.push(createWarning(selector, { code: 'playersOnly' }));
  }
  if (filters.length === 0) {
    const selectsEveryone = variable === 'a' || variable === 'e';
    if (
      selectsEveryone &&
      SINGLE_TARGET_PARAMETERS.includes(parameter.name) &&
      !hasError(check.diagnostics)
    ) {
      check.diagnostics.push(createWarning(selector, { code: 'tooManyTargets' }));
    }
    return;
  }

  checkRepeatedKeys(check, filters);
  for (let index = 0, filter = filters[0]; filter; filter = filters[++index]) {
    const { name, type } = filter.parameter;
    if (name === 'c') checkCount(check, filter);
    else if (type === 'float' || type === 'integer') checkBoundOrder(check, filter, filters);
    else if (name === 'type' && definition?.isAlwaysPlayer) reportTypeOnPlayers(check, filter, variable);
  }
}

function reportTypeOnPlayers(check: LineCheck, filter: Filter, variable: string): void {
  const createDiagnostic = requiresPlayer(filter) ? createWarning : createError;
  check.diagnostics.push(
    createDiagnostic(
      { from: filter.key.from, to: filter.value.to },
      { code: 'badSelector', reason: 'typeOnPlayers', name: `@${variable}` },
    ),
  );
}

export function checkFilterGroup(check: LineCheck, group: FilterGroupNode): void {
  checkRepeatedKeys(check, group.filters);
  if (group.isComplete && group.filters.length === 0) {
    check.diagnostics.push(
      createWarning(group, { code: 'badSelector', reason: 'emptyBrackets', name: '{}' }),
    );
  }
}

function checkRepeatedKeys(check: LineCheck, filters: readonly Filter[]): void {
  if (filters.length < 2) return;
  const seenNames: string[] = [];
  for (let index = 0, filter = filters[0]; filter; filter = filters[++index]) {
    const { name, repetition }: FilterParameter = filter.parameter;
    if (repetition === 'any' || (repetition === 'negated' && filter.isNegated)) continue;
    if (!seenNames.includes(name)) {
      seenNames.push(name);
      continue;
    }
    const createDiagnostic = UNCERTAIN_REPEAT_KEYS.includes(name) ? createWarning : createError;
    const range = { from: filter.key.from, to: filter.value.to };
    check.diagnostics.push(createDiagnostic(range, { code: 'repeatedKey', name }));
  }
}

/** Checks one pair of braces of `hasitem`. */
export function checkItemFilters(check: LineCheck, group: FilterGroupNode): void {
  const { filters } = group;
  checkRepeatedKeys(check, filters);
  if (!group.isComplete) return;
  const requiredNames = findFilter(filters, 'slot') ? ['item', 'location'] : ['item'];
  const name = requiredNames.find((requiredName) => !findFilter(filters, requiredName));
  if (name) check.diagnostics.push(createError(group, { code: 'missingKey', name }));
}

/** A negative count is valid: it selects the farthest entities. */
function checkCount(check: LineCheck, { value }: Filter): void {
  if (value.kind === 'number' && value.value === 0)
    check.diagnostics.push(createWarning(value, { code: 'numberTooSmall', limit: 1 }));
}

function checkBoundOrder(check: LineCheck, lowerBound: Filter, filters: readonly Filter[]): void {
  const { parameter, key, value } = lowerBound;
  const upperBoundKey = UPPER_BOUND_KEYS.get(parameter.name);
  if (upperBoundKey === undefined || findFilter(filters, parameter.name) !== lowerBound) return;
  const upperBound = findFilter(filters, upperBoundKey);
  if (!upperBound) return;
  const upperValue = upperBound.value;
  if (value.kind === 'number' && upperValue.kind === 'number' && value.value > upperValue.value) {
    const range = { from: Math.min(key.from, upperBound.key.from), to: Math.max(value.to, upperValue.to) };
    check.diagnostics.push(createWarning(range, { code: 'reversedRange' }));
  }
}

function selectsNonPlayers({ variable, filters }: SelectorNode): boolean {
  if (filters.some(requiresPlayer)) return false;
  if (variable === 'e' || variable === 'n') return true;
  return filters.some(({ parameter, isNegated }) => parameter.name === 'type' && !isNegated);
}

function requiresPlayer({ parameter, value, isNegated }: Filter): boolean {
  const isTypeFilter = parameter.name === 'type' || parameter.name === 'family';
  return (
    isTypeFilter && !isNegated && value.kind === 'string' && normalizeIdentifier(value.value) === 'player'
  );
}

function findFilter(filters: readonly Filter[], name: string): Filter | undefined {
  return filters.find(({ parameter }) => parameter.name === name);
}

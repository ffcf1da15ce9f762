import type { CoordinateNode, SelectorNode } from '../../language/syntaxTree';
import { createBoundsPredicates } from './createBoundsPredicates';
import { createFilterPredicate } from './createFilterPredicate';
import { findFilterNumber, findFilterValue, type EntityPredicate } from './filterValues';

export interface CompiledSelector {
  readonly scope: 'executor' | 'players' | 'entities' | 'none';
  readonly x: CoordinateNode | undefined;
  readonly y: CoordinateNode | undefined;
  readonly z: CoordinateNode | undefined;
  readonly predicates: readonly EntityPredicate[];
  /** Undefined selects every match. */
  readonly count: number | undefined;
}

const SINGLE_TARGET_VARIABLES = ['p', 'r', 'n'];

const selectorByNode = new WeakMap<SelectorNode, CompiledSelector>();

/** Converts a selector's filters to predicates, once per syntax node. */
export function compileSelector(node: SelectorNode): CompiledSelector {
  const cachedSelector = selectorByNode.get(node);
  if (cachedSelector !== undefined) return cachedSelector;

  const { filters, variable } = node;
  const selector: CompiledSelector = {
    scope: getScope(node),
    x: findFilterValue(filters, 'x', 'coordinate'),
    y: findFilterValue(filters, 'y', 'coordinate'),
    z: findFilterValue(filters, 'z', 'coordinate'),
    predicates: [
      ...filters.flatMap((filter) => createFilterPredicate(filter) ?? []),
      ...createBoundsPredicates(filters),
    ],
    count: findFilterNumber(filters, 'c') ?? (SINGLE_TARGET_VARIABLES.includes(variable) ? 1 : undefined),
  };
  selectorByNode.set(node, selector);
  return selector;
}

function getScope({ variable, filters }: SelectorNode): CompiledSelector['scope'] {
  switch (variable) {
    case 's':
      return 'executor';
    case 'a':
    case 'p':
      return 'players';
    case 'r':
      return filters.some((filter) => filter.parameter.name === 'type') ? 'entities' : 'players';
    case 'e':
    case 'n':
      return 'entities';
    default:
      // @initiator needs an NPC dialogue, and @c and @v need an Education agent.
      return 'none';
  }
}

import type { Vector3 } from '../../geometry/box';
import type { ValueOfKind } from '../../language/getArgument';
import type { Filter, ValueNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import type { CommandContext } from '../execution/CommandContext';

/** `origin` is the position that the selector measures from. */
export type EntityPredicate = (entity: Entity, origin: Vector3, context: CommandContext) => boolean;

export function findFilterValue<Kind extends ValueNode['kind']>(
  filters: readonly Filter[],
  key: string,
  kind: Kind,
): ValueOfKind<Kind> | undefined {
  const node = filters.find((filter) => filter.parameter.name === key)?.value;
  return node?.kind === kind ? (node as ValueOfKind<Kind>) : undefined;
}

export function findFilterNumber(filters: readonly Filter[], key: string): number | undefined {
  return (findFilterValue(filters, key, 'number') ?? findFilterValue(filters, key, 'coordinate'))?.value;
}

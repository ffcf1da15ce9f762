import type { Vector3 } from '../../geometry/box';
import { getDistance } from '../../geometry/vector';
import type { SelectorNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import type { CommandContext } from '../execution/CommandContext';
import { resolveCoordinate, resolveHorizontalCoordinate } from '../execution/coordinates';
import { compileSelector, type CompiledSelector } from './compileSelector';

const WORK_UNITS_PER_SORTED_ENTITY = 5;

/** Returns the entities that a selector matches: in spawn order, or nearest first when it has a count. */
export function selectEntities(node: SelectorNode, context: CommandContext): readonly Entity[] {
  const { simulation, position } = context;
  const selector = compileSelector(node);
  const origin = {
    x: resolveHorizontalCoordinate(selector.x, position.x),
    y: resolveCoordinate(selector.y, position.y),
    z: resolveHorizontalCoordinate(selector.z, position.z),
  };

  let matches = getCandidates(selector, context);
  simulation.spendWork(matches.length);
  for (const isMatch of selector.predicates) {
    simulation.spendWork(matches.length);
    matches = matches.filter((entity) => isMatch(entity, origin, context));
  }
  if (selector.count === undefined) return matches;

  simulation.spendWork(matches.length * WORK_UNITS_PER_SORTED_ENTITY);
  const getSortKey = node.variable === 'r' ? simulation.getRandom : createDistanceKey(origin, selector.count);
  return matches
    .map((entity) => ({ entity, sortKey: getSortKey(entity) }))
    .sort((first, second) => first.sortKey - second.sortKey || first.entity.id - second.entity.id)
    .slice(0, Math.abs(selector.count))
    .map(({ entity }) => entity);
}

export function selectExecutor({ executor, simulation }: CommandContext): Entity[] {
  return executor !== undefined && simulation.entities.living.has(executor) ? [executor] : [];
}

function getCandidates({ scope }: CompiledSelector, context: CommandContext): readonly Entity[] {
  switch (scope) {
    case 'executor':
      return selectExecutor(context);
    case 'players':
      return context.simulation.entities.players;
    case 'entities':
      return context.simulation.entities.getAll();
    case 'none':
      return [];
  }
}

/** A negative `count` puts the farthest entity first. */
function createDistanceKey(origin: Vector3, count: number): (entity: Entity) => number {
  return (entity) => Math.sign(count) * getDistance(entity.position, origin);
}

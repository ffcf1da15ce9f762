import { findArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import { PLAYER_TYPE } from '../entities/EntityRegistry';
import type { CommandContext } from '../execution/CommandContext';
import type { ScoreHolder } from '../state/Scoreboard';
import { selectEntities, selectExecutor } from './selectEntities';

/** A command may store a tag, score or item on each target, so this cost also bounds memory. */
const WORK_UNITS_PER_TARGET = 15;

/** Returns the entities that the argument `name` selects. An omitted argument selects the executor. */
export function findTargets(command: CommandNode, name: string, context: CommandContext): readonly Entity[] {
  const node = findArgument(command, name);
  if (node === undefined) return selectExecutor(context);
  if (node.kind === 'selector') return selectEntities(node, context);
  return findScoreHolders(command, name, context).filter((holder) => typeof holder !== 'string');
}

/** Like `findTargets`, but a name that no player has is a fake player, and `*` is everyone with a score. */
export function findScoreHolders(
  command: CommandNode,
  name: string,
  context: CommandContext,
): readonly ScoreHolder[] {
  const { simulation } = context;
  const node = findArgument(command, name);
  if (node?.kind === 'selector') return selectEntities(node, context);
  if (node?.kind === 'string') return [simulation.entities.findPlayer(node.value) ?? node.value];
  const holders = simulation.scoreboard.getHolders();
  simulation.spendWork(holders.length * simulation.scoreboard.objectives.size);
  return holders;
}

/** Like `findTargets`, but warns when there are none. */
export function requireTargets(
  command: CommandNode,
  name: string,
  context: CommandContext,
): readonly Entity[] {
  return checkTargets(findTargets(command, name, context), context);
}

/** Like `findScoreHolders`, but warns when there are none. */
export function requireScoreHolders(
  command: CommandNode,
  name: string,
  context: CommandContext,
): readonly ScoreHolder[] {
  return checkTargets(findScoreHolders(command, name, context), context);
}

/** Returns the players that the argument `target` selects, and warns when there are none. */
export function requirePlayers(command: CommandNode, context: CommandContext): readonly Entity[] {
  const players = findTargets(command, 'target', context).filter((target) => target.type === PLAYER_TYPE);
  return checkTargets(players, context);
}

/** Warns and returns undefined unless the argument selects exactly one entity. */
export function requireSingleTarget(
  command: CommandNode,
  name: string,
  context: CommandContext,
): Entity | undefined {
  const targets = requireTargets(command, name, context);
  if (targets.length <= 1) return targets[0];
  context.simulation.trace.addWarning({ code: 'tooManyTargets' });
  return undefined;
}

function checkTargets<Target>(targets: readonly Target[], { simulation }: CommandContext): readonly Target[] {
  if (targets.length === 0) simulation.trace.addWarning({ code: 'noTarget' });
  simulation.spendWork(targets.length * WORK_UNITS_PER_TARGET);
  return targets;
}

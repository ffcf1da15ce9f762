import type { CommandNode } from '../../language/syntaxTree';
import { clampValue } from '../../math/clampValue';
import type { Entity } from '../entities/Entity';
import { requireArgument } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { requirePlayers } from '../selectors/targets';

const MAX_LEVEL = 24_791;

export function runXp(command: CommandNode, context: CommandContext): number {
  const { value: amount, suffix } = requireArgument(command, 'amount', 'number');
  const isInLevels = suffix === 'l';
  if (amount < 0 && !isInLevels) return failCommand(context, { code: 'invalidNumber' });

  const players = requirePlayers(command, context);
  for (const player of players) {
    const oldLevel = player.level;
    if (isInLevels) player.level = clampValue(player.level + amount, 0, MAX_LEVEL);
    else addExperiencePoints(player, amount);
    if (!isInLevels) context.simulation.spendWork(player.level - oldLevel);
  }
  return players.length;
}

function addExperiencePoints(player: Entity, pointCount: number): void {
  player.experiencePoints += pointCount;
  while (player.level < MAX_LEVEL && player.experiencePoints >= getPointsToNextLevel(player.level)) {
    player.experiencePoints -= getPointsToNextLevel(player.level);
    player.level++;
  }
}

function getPointsToNextLevel(level: number): number {
  if (level >= 31) return 9 * level - 158;
  return level >= 16 ? 5 * level - 38 : 2 * level + 7;
}

import type { CommandNode } from '../../language/syntaxTree';
import { addItems } from '../entities/inventory';
import { readItemStack } from '../entities/itemStacks';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { requirePlayers } from '../selectors/targets';

const WORK_UNITS_PER_INVENTORY = 50;

export function runGive(command: CommandNode, context: CommandContext): number {
  const stack = readItemStack(command);
  if (stack.count < 1) return failCommand(context, { code: 'invalidNumber' });
  const players = requirePlayers(command, context);
  for (const player of players) addItems(player, stack);
  context.simulation.spendWork(players.length * WORK_UNITS_PER_INVENTORY);
  return players.length;
}

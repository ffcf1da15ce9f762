import type { CommandNode } from '../../language/syntaxTree';
import { listItems, removeItems } from '../entities/inventory';
import { createStackPredicate } from '../entities/itemStacks';
import { findNumber, findString } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { requirePlayers } from '../selectors/targets';

/** A `maxCount` of 0 only tests for the item, and -1 removes all of it. */
export function runClear(command: CommandNode, context: CommandContext): number {
  const isMatchingStack = createStackPredicate(findString(command, 'item'), findNumber(command, 'data'));
  const maxCount = findNumber(command, 'maxCount') ?? -1;
  let successCount = 0;
  for (const player of requirePlayers(command, context)) {
    const items = listItems(player).filter(isMatchingStack);
    removeItems(player, items, maxCount < 0 ? Infinity : maxCount);
    if (items.length > 0) successCount++;
  }
  return successCount;
}

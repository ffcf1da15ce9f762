import type { CommandNode } from '../../language/syntaxTree';
import { PLAYER_TYPE } from '../entities/EntityRegistry';
import { listItems, removeItems } from '../entities/inventory';
import type { CommandContext } from '../execution/CommandContext';
import { requireTargets } from '../selectors/targets';

export function runKill(command: CommandNode, context: CommandContext): number {
  const { entities, scoreboard, environment } = context.simulation;
  const targets = requireTargets(command, 'target', context);
  for (const target of targets) {
    target.deathCount++;
    if (target.type === PLAYER_TYPE) {
      target.effects.clear();
      if (environment.gameRules.get('keepinventory') !== true) removeItems(target, listItems(target));
    } else {
      entities.living.delete(target);
      scoreboard.removeHolder(target);
    }
  }
  return targets.length;
}

import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword, requireString } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { requireTargets } from '../selectors/targets';

export function runTag(command: CommandNode, context: CommandContext): number {
  const targets = requireTargets(command, 'target', context);
  const action = findKeyword(command, 'action');
  if (action === 'list') return targets.length;

  const tag = requireString(command, 'tag');
  const changedTargets = targets.filter(({ tags }) => tags.has(tag) === (action === 'remove'));
  for (const { tags } of changedTargets) {
    if (action === 'add') tags.add(tag);
    else tags.delete(tag);
  }
  return changedTargets.length;
}

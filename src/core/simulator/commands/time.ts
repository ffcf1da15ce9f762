import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword, requireNumber } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { DAYLIGHT_CYCLE_RULE } from '../state/Environment';

const TIME_BY_MARKER = new Map([
  ['day', 1_000],
  ['noon', 6_000],
  ['sunset', 12_000],
  ['night', 13_000],
  ['midnight', 18_000],
  ['sunrise', 23_000],
]);

export function runTime(command: CommandNode, context: CommandContext): number {
  const { environment } = context.simulation;
  const action = findKeyword(command, 'action');
  if (action === 'set') {
    const marker = findKeyword(command, 'marker')?.replace('minecraft:', '') ?? '';
    environment.setTime(TIME_BY_MARKER.get(marker) ?? requireNumber(command, 'ticks'));
  } else if (action === 'add') {
    environment.setTime(environment.timeOfDay + requireNumber(command, 'ticks'));
  } else if (action === 'pause' || action === 'resume') {
    environment.gameRules.set(DAYLIGHT_CYCLE_RULE, action === 'resume');
  }
  return 1;
}

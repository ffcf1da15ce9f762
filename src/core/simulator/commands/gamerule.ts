import type { CommandNode } from '../../language/syntaxTree';
import { findBoolean, findKeyword, findNumber } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { DAYLIGHT_CYCLE_RULE } from '../state/Environment';

const LOCKED_TIME_OF_DAY = 5_000;

export function runGameRule(command: CommandNode, context: CommandContext): number {
  const rule = findKeyword(command, 'rule');
  const value =
    findBoolean(command, 'value') ?? findNumber(command, 'value') ?? findKeyword(command, 'value');
  if (rule !== undefined && value !== undefined) context.simulation.environment.gameRules.set(rule, value);
  return 1;
}

export function runDayLock(command: CommandNode, context: CommandContext): number {
  const { environment } = context.simulation;
  const isLocked = findBoolean(command, 'lock') ?? true;
  environment.gameRules.set(DAYLIGHT_CYCLE_RULE, !isLocked);
  if (isLocked) environment.setTime(LOCKED_TIME_OF_DAY);
  return 1;
}

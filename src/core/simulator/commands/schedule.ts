import { TICKS_PER_SECOND } from '../../catalog/gameLimits';
import { getArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword, findString, requireArgument, requireString } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { MAX_SCHEDULED_CALL_COUNT } from '../previewLimits';
import { TICKS_PER_DAY } from '../state/Environment';
import type { ScheduledCall } from '../state/Schedule';

const TICKS_BY_SUFFIX = new Map([
  ['s', TICKS_PER_SECOND],
  ['d', TICKS_PER_DAY],
]);

export function runSchedule(command: CommandNode, context: CommandContext): number {
  return findKeyword(command, 'action') === 'add' ? addCall(command, context) : clearCalls(command, context);
}

function addCall(command: CommandNode, context: CommandContext): number {
  const { simulation } = context;
  const functionName = requireString(command, 'function');
  if (simulation.functions.loadFunction(functionName) === undefined) {
    return failCommand(context, { code: 'missingFunction', functionName });
  }

  const trigger = requireArgument(command, 'trigger', 'keyword').value;
  if (trigger === 'delay' && findKeyword(command, 'mode') !== 'append') clearCalls(command, context);
  simulation.schedule.calls.push({
    functionName,
    trigger,
    location: simulation.trace.location,
    dueTick: simulation.tick + getDelayTicks(command),
    areaName: findString(command, 'name')?.toLowerCase(),
  });
  if (simulation.schedule.calls.length > MAX_SCHEDULED_CALL_COUNT) simulation.haltAtWorkLimit();
  return 1;
}

/** Removes the calls that agree with the trigger, function and area name, where the command has them. */
function clearCalls(command: CommandNode, { simulation }: CommandContext): number {
  const trigger = findKeyword(command, 'trigger');
  const functionName = findString(command, 'function');
  const areaName = findString(command, 'name')?.toLowerCase();
  const isMatch = (call: ScheduledCall): boolean =>
    (trigger === undefined || call.trigger === trigger) &&
    (functionName === undefined || call.functionName === functionName) &&
    (areaName === undefined || call.areaName === areaName);
  simulation.spendWork(simulation.schedule.calls.length);
  return simulation.schedule.removeCalls(isMatch).length;
}

/** Every chunk is loaded, so `on_area_loaded` waits for one tick only. */
function getDelayTicks(command: CommandNode): number {
  const time = getArgument(command, 'time', 'number');
  return time === undefined ? 1 : Math.max(1, time.value * (TICKS_BY_SUFFIX.get(time.suffix) ?? 1));
}

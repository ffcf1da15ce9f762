import type { CommandNode } from '../../language/syntaxTree';
import { findKeyword, findString, hasArgument, requireString } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import type { Objective } from '../state/Scoreboard';

export function runScoreboardObjectives(command: CommandNode, context: CommandContext): number {
  const action = findKeyword(command, 'action');
  if (action === 'add') return addObjective(command, context);
  return action === 'remove' ? removeObjective(command, context) : setDisplay(command, context);
}

/** Returns the objective that the argument `parameterName` names, and warns when it does not exist. */
export function findObjective(
  command: CommandNode,
  parameterName: string,
  context: CommandContext,
): Objective | undefined {
  const { scoreboard, trace } = context.simulation;
  const objectiveName = requireString(command, parameterName);
  const objective = scoreboard.objectives.get(objectiveName);
  if (objective === undefined) trace.addWarning({ code: 'missingObjective', objective: objectiveName });
  return objective;
}

function addObjective(command: CommandNode, context: CommandContext): number {
  const { scoreboard, tick } = context.simulation;
  const name = requireString(command, 'objective');
  if (scoreboard.objectives.has(name)) {
    // Bedrock has no load function, so tick functions add their objectives on every tick by design.
    return tick > 0 ? 0 : failCommand(context, { code: 'duplicateObjective', objective: name });
  }
  scoreboard.addObjective(name, findString(command, 'displayName'));
  return 1;
}

function removeObjective(command: CommandNode, context: CommandContext): number {
  const objective = findObjective(command, 'objective', context);
  if (objective === undefined) return 0;
  context.simulation.scoreboard.removeObjective(objective);
  return 1;
}

/** Without an objective, clears the display slot. Only the sidebar is kept in the result. */
function setDisplay(command: CommandNode, context: CommandContext): number {
  const hasObjective = hasArgument(command, 'objective');
  const objective = hasObjective ? findObjective(command, 'objective', context) : undefined;
  if (hasObjective && objective === undefined) return 0;
  if (findKeyword(command, 'displaySlot') === 'sidebar') {
    const isAscending = findKeyword(command, 'sortOrder') === 'ascending';
    context.simulation.scoreboard.sidebar = objective && { objective, isAscending };
  }
  return 1;
}

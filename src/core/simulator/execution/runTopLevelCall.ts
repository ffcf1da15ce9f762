import { MAX_COMMANDS_PER_CALL } from '../../catalog/gameLimits';
import type { CommandNode } from '../../language/syntaxTree';
import type { Task } from '../../scheduler';
import { COMMAND_HANDLERS } from '../commands/commandHandlers';
import { MAX_CALL_DEPTH } from '../previewLimits';
import type { TopLevelCall } from '../state/Schedule';
import { requireString } from './commandArguments';
import { failCommand, type CommandContext, type CommandOutcome } from './CommandContext';
import type { LoadedFunction } from './FunctionLoader';
import type { Instruction } from './compileLine';
import { runExecuteChain } from './runExecuteChain';

const WORK_UNITS_PER_COMMAND = 20;
/** The cost of parsing. Cached lines pay it too, so that a cache never changes where a run stops. */
const WORK_UNITS_PER_CHARACTER = 0.25;

/** Shared by a top-level call and all the calls nested in it. */
interface CallState {
  readonly stack: LoadedFunction[];
  readonly commandLimit: number;
  commandCount: number;
}

/** Runs a function with a fresh command limit, as the game does for chat, tick.json and `schedule`. */
export function* runTopLevelCall(
  { functionName, location }: TopLevelCall,
  context: CommandContext,
): Task<void> {
  const { environment, trace, isHalted } = context.simulation;
  if (isHalted) return;
  const ruleLimit = Number(environment.gameRules.get('functioncommandlimit') ?? Infinity);
  const commandLimit = Math.min(ruleLimit, MAX_COMMANDS_PER_CALL);
  trace.location = location;
  yield* runFunction(functionName, context, { stack: [], commandLimit, commandCount: 0 });
}

function* runFunction(functionName: string, context: CommandContext, call: CallState): Task<number> {
  const { functions, trace } = context.simulation;
  const loadedFunction = functions.loadFunction(functionName);
  if (loadedFunction === undefined) return failCommand(context, { code: 'missingFunction', functionName });
  if (call.stack.length === MAX_CALL_DEPTH) {
    const repeatedFunction = [...call.stack, loadedFunction].find(
      (entry, index, stack) => stack.indexOf(entry) < index,
    );
    return failCommand(
      context,
      repeatedFunction ? { code: 'cycle', functionName: repeatedFunction.name } : { code: 'depthLimit' },
    );
  }

  const callerLocation = trace.location;
  call.stack.push(loadedFunction);
  yield* runLines(loadedFunction, context, call);
  call.stack.pop();
  trace.location = callerLocation;
  return 1;
}

function* runLines({ path, lines }: LoadedFunction, context: CommandContext, call: CallState): Task<void> {
  const { simulation } = context;
  const { trace, instructions } = simulation;
  // With ticks, `simulateFunction` reports progress by tick instead.
  const reportsProgress = call.stack.length === 1 && !simulation.options.tickCount;

  for (let line = 1; line <= lines.length && call.commandCount <= call.commandLimit; line++) {
    const text = lines[line - 1]!;
    simulation.spendWork(1 + text.length * WORK_UNITS_PER_CHARACTER);
    if (simulation.shouldYield()) yield reportsProgress ? (line - 1) / lines.length : undefined;

    const instruction = instructions.getInstruction(text);
    if (instruction === 'blank') continue;
    if (!simulation.canRunStep()) return;
    if (instruction === 'invalid') {
      trace.addWarning({ code: 'syntaxError' }, { path, line });
    } else if (++call.commandCount > call.commandLimit) {
      trace.addWarning({ code: 'commandLimit', limit: call.commandLimit }, { path, line });
    } else {
      const step = trace.beginStep(path, line, simulation.tick, call.stack.length);
      const outcome = runInstruction(instruction, context, call);
      step.successCount = typeof outcome === 'number' ? outcome : yield* outcome;
    }
  }
}

function runInstruction(
  { clauses, command }: Instruction,
  context: CommandContext,
  call: CallState,
): CommandOutcome {
  if (clauses.length === 0) return runCommand(command, context, call);
  return runExecuteChain(clauses, context, (branchContext) => runCommand(command, branchContext, call));
}

/** `command` is undefined when a condition ends the line. Reaching that point is a success. */
function runCommand(
  command: CommandNode | undefined,
  context: CommandContext,
  call: CallState,
): CommandOutcome {
  if (command === undefined) return 1;
  context.simulation.spendWork(WORK_UNITS_PER_COMMAND);
  const commandName = command.spec.name;
  if (commandName === 'function') return runFunction(requireString(command, 'function'), context, call);
  const runHandler = COMMAND_HANDLERS.get(commandName);
  return runHandler
    ? runHandler(command, context)
    : failCommand(context, { code: 'unsupportedCommand', commandName });
}

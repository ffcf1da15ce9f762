import { normalizeIdentifier, type RegistryName } from '../../catalog';
import type { Argument } from '../../language';
import { createPackSource } from '../../pack/packSource';
import type { Task } from '../../scheduler';
import { simulateFunction, type StartingScene } from '../../simulator';
import type { CodeDifference } from '../Difference';
import { parseCommands, type ParsedCommand } from '../parseCommands';
import type { StepDefinition } from '../StepDefinition';

/** The simulator resolves these types: `createProbe` returns a command whose effect shows the resolved value. */
const RESOLVED_TYPES = new Map([
  ['target', { defaultText: '@s', createProbe: (text: string): string => `tag ${text} add selected` }],
  ['position', { defaultText: '~ ~ ~', createProbe: (text: string): string => `summon pig ${text}` }],
]);

/** The game looks these up as written: a particle needs `minecraft:`, and a sound must not have it. */
const VERBATIM_REGISTRIES = new Set<RegistryName | undefined>(['particle', 'sound']);

/**
 * Pairs each command of `solution` with a command of `code`, in any order, that has equivalent arguments.
 * Only unpaired commands are reported, so a difference never points at a correct line.
 */
export function* compareArguments(
  { solution, comparesOrder }: StepDefinition,
  code: string,
  scene: StartingScene | undefined,
): Task<CodeDifference | undefined> {
  const commands = parseCommands(code);
  const extraCommands = new Set(commands);
  const pairedCommands: ParsedCommand[] = [];
  const missingCommands: ParsedCommand[] = [];
  for (const expected of parseCommands(solution)) {
    const equivalent = yield* findEquivalentCommand(expected, extraCommands, scene);
    if (equivalent) {
      extraCommands.delete(equivalent);
      pairedCommands.push(equivalent);
    } else {
      missingCommands.push(expected);
    }
  }

  const [missingCommand] = missingCommands;
  if (missingCommand) {
    const attempt = [...extraCommands].find(({ command }) => command.spec === missingCommand.command.spec);
    if (attempt) return yield* compareCommands(missingCommand, attempt, scene);
    return { kind: 'missingLine', commandName: missingCommand.command.spec.name };
  }
  const [extraCommand] = extraCommands;
  if (extraCommand) return { kind: 'extraCommand', commandName: extraCommand.command.spec.name };
  const isReordered = pairedCommands.some((command, commandIndex) => command !== commands[commandIndex]);
  return comparesOrder && isReordered ? { kind: 'lineOrder' } : undefined;
}

function* findEquivalentCommand(
  expected: ParsedCommand,
  candidates: Iterable<ParsedCommand>,
  scene: StartingScene | undefined,
): Task<ParsedCommand | undefined> {
  for (const candidate of candidates) {
    if (candidate.command.spec !== expected.command.spec) continue;
    if ((yield* compareCommands(expected, candidate, scene)) === undefined) return candidate;
  }
  return undefined;
}

/** An optional argument that only the learner gave is accepted, unless it is a target or a position. */
function* compareCommands(
  expected: ParsedCommand,
  actual: ParsedCommand,
  scene: StartingScene | undefined,
): Task<CodeDifference | undefined> {
  const resolvedArguments = actual.command.arguments.filter((argument) =>
    RESOLVED_TYPES.has(getTypeName(argument)),
  );
  for (const argument of [...expected.command.arguments, ...resolvedArguments]) {
    const expectedValue = yield* evaluateArgument(expected, argument, scene);
    if (expectedValue === (yield* evaluateArgument(actual, argument, scene))) continue;
    return {
      kind: 'argument',
      parameterName: argument.parameter.name,
      expectedText:
        readArgumentText(expected, argument) ?? RESOLVED_TYPES.get(getTypeName(argument))?.defaultText ?? '',
      actualText: readArgumentText(actual, argument),
    };
  }
  return undefined;
}

/** Returns the value that `parsed` gives the parameter of `argument`, in a form that ignores spelling. */
function* evaluateArgument(
  parsed: ParsedCommand,
  argument: Argument,
  scene: StartingScene | undefined,
): Task<string | undefined> {
  const text = readArgumentText(parsed, argument);
  const resolvedType = RESOLVED_TYPES.get(getTypeName(argument));
  if (resolvedType) {
    const executePrefix = parsed.lineText.slice(0, parsed.command.from);
    const probe = executePrefix + resolvedType.createProbe(text ?? resolvedType.defaultText);
    const { entities } = yield* simulateFunction(createPackSource({ probe }), {
      entryFunction: 'probe',
      scene,
    });
    return JSON.stringify(entities.map(({ position, tags }) => [position, [...tags]]));
  }

  const value = findCounterpart(parsed, argument)?.value;
  if (value === undefined) return undefined;
  if (value.kind === 'string') {
    return VERBATIM_REGISTRIES.has(argument.parameter.registry)
      ? value.value
      : normalizeIdentifier(value.value);
  }
  if (value.kind === 'block') return normalizeIdentifier(value.name);
  // Wording is governed by the step's `textComparison`.
  if (value.kind === 'message') return value.kind;
  return JSON.stringify(value, (key, member: unknown) =>
    key === 'from' || key === 'to' ? undefined : member,
  );
}

function getTypeName({ parameter, value }: Argument): string {
  if (value.kind === 'position') return 'position';
  return value.kind === 'selector' || parameter.type === 'playerTarget' ? 'target' : parameter.type;
}

function findCounterpart({ command }: ParsedCommand, { parameter }: Argument): Argument | undefined {
  return command.arguments.find((argument) => argument.parameter.name === parameter.name);
}

function readArgumentText(parsed: ParsedCommand, argument: Argument): string | undefined {
  const value = findCounterpart(parsed, argument)?.value;
  return value && parsed.lineText.slice(value.from, value.to);
}

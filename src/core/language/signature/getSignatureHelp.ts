import { type CommandSpec, type GameVersion, getOverloads, type Overload } from '../../catalog';
import { findWordEnd } from '../findWordEnd';
import { listCommandNodes } from '../listCommandNodes';
import { parseLine } from '../parseLine';
import { type ParsedPrefix, parsePrefix } from '../parsePrefix';
import { createSignature } from './listSignatures';
import type { SignatureHelp } from './signatureHelp';

interface ActiveCommand {
  readonly spec: CommandSpec;
  /** The index of the parameter at the caret, for each overload that agrees with the text before it. */
  readonly parameterIndexes: ReadonlyMap<Overload, number | undefined>;
}

/** Describes the command at `offset` in one line. Returns undefined in a comment or an unknown command. */
export function getSignatureHelp(
  lineText: string,
  offset: number,
  engineVersion: GameVersion,
): SignatureHelp | undefined {
  const prefixText = lineText.slice(0, findWordEnd(lineText, offset));
  const prefix = parsePrefix(prefixText, engineVersion);
  if (prefix.line.comment) return undefined;
  const active = findCommandAtArgument(prefix, prefixText) ?? findLastCommand(prefix, prefixText);
  if (active === undefined) return undefined;

  const overloads = getOverloads(active.spec, engineVersion).filter((overload) =>
    active.parameterIndexes.has(overload),
  );
  if (overloads.length === 0) return undefined;

  // The overloads that also agree with the text after the caret come first.
  const wholeCommand = listCommandNodes(parseLine(lineText, engineVersion)).findLast(
    ({ from, to }) => from <= offset && offset <= to,
  );
  const bestOverloads = overloads.filter((overload) => wholeCommand?.overloads.includes(overload));
  return {
    commandName: active.spec.name,
    signatures: [...new Set([...bestOverloads, ...overloads])].map((overload) =>
      createSignature(overload, active.parameterIndexes.get(overload)),
    ),
  };
}

/** A half-typed keyword narrows the overloads to those that have it. */
function findCommandAtArgument(
  { activeParameters }: ParsedPrefix,
  prefixText: string,
): ActiveCommand | undefined {
  const spec = activeParameters.at(-1)?.spec;
  if (spec === undefined) return undefined;

  const typedWord = prefixText.slice(prefixText.lastIndexOf(' ') + 1).toLowerCase();
  const possibleParameters = activeParameters.filter(
    ({ parameter: { keywords } }) =>
      !keywords || [...keywords.keys()].some((keyword) => keyword.startsWith(typedWord)),
  );
  const entries = (possibleParameters.length > 0 ? possibleParameters : activeParameters).flatMap(
    ({ overloads, previousArguments }) =>
      overloads.map((overload) => [overload, previousArguments.length] as const),
  );
  return { spec, parameterIndexes: new Map(entries) };
}

/** Covers a caret on the command's name, after its last argument, or after a mistake. */
function findLastCommand({ line }: ParsedPrefix, prefixText: string): ActiveCommand | undefined {
  const command = listCommandNodes(line).at(-1);
  if (command === undefined) return undefined;
  const parameterIndex = prefixText.length > command.to ? command.arguments.length : undefined;
  return {
    spec: command.spec,
    parameterIndexes: new Map(command.overloads.map((overload) => [overload, parameterIndex])),
  };
}

import type { CommandSpec } from '../../catalog';
import type { Argument, CommandNode } from '../syntaxTree';
import type { TextRange } from '../textRange';
import type { GrammarNode } from './grammar';
import type { LineReader } from './LineReader';
import { matchOverloads, type OverloadSearch } from './matchOverloads';
import { reportMatchFailure } from './reportMatchFailure';

export interface CommandMatch {
  readonly command: CommandNode;
  /** Undefined after a syntax error. */
  readonly endNode: GrammarNode | undefined;
}

/** Reads the arguments of a command, or of one clause of `execute`. The reader is past `nameRange`. */
export function readCommand(
  reader: LineReader,
  spec: CommandSpec,
  root: GrammarNode,
  nameRange: TextRange,
): CommandMatch {
  const matchedArguments: Argument[] = [];
  const search: OverloadSearch = { reader, spec, arguments: matchedArguments, failure: undefined };
  const endNode = matchOverloads(search, root);
  const failure = endNode ? undefined : search.failure;
  if (failure) {
    // A failed search may stop inside an unclosed bracket, where `#` starts no comment.
    reader.offset = nameRange.to;
    reader.skipSpaces();
    reportMatchFailure(reader, failure);
  }

  const commandArguments = failure?.arguments ?? matchedArguments;
  const lastNode = endNode ?? failure?.node ?? root;
  const command = {
    spec,
    from: nameRange.from,
    nameEnd: nameRange.to,
    to: commandArguments[commandArguments.length - 1]?.value.to ?? nameRange.to,
    arguments: lastNode.isAfterBlock ? commandArguments.map(attachBlockDetails) : commandArguments,
    overloads: lastNode.overloads,
  };
  return { command, endNode };
}

function attachBlockDetails(argument: Argument, index: number, allArguments: readonly Argument[]): Argument {
  const { parameter, value } = argument;
  if (value.kind !== 'block') return argument;
  const nextValue = allArguments[index + 1]?.value;
  if (nextValue?.kind === 'blockStates') return { parameter, value: { ...value, states: nextValue } };
  if (nextValue?.kind === 'number') return { parameter, value: { ...value, dataValue: nextValue } };
  return argument;
}

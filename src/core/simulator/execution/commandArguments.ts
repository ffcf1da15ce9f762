import { createBox, type Box, type Vector3 } from '../../geometry/box';
import { findArgument, getArgument, type ValueOfKind } from '../../language/getArgument';
import type { CommandNode, ValueNode } from '../../language/syntaxTree';
import type { CommandContext } from './CommandContext';
import { resolveBlockPosition, resolvePosition } from './coordinates';

/** For arguments that the overload requires. Only lines without syntax errors run, so they are present. */
export function requireArgument<Kind extends ValueNode['kind']>(
  command: CommandNode,
  name: string,
  kind: Kind,
): ValueOfKind<Kind> {
  const node = getArgument(command, name, kind);
  if (node === undefined)
    throw new TypeError(`command ${command.spec.name} has no ${kind} argument named ${name}`);
  return node;
}

export function hasArgument(command: CommandNode, name: string): boolean {
  return findArgument(command, name) !== undefined;
}

export function findKeyword(command: CommandNode, name: string): string | undefined {
  return getArgument(command, name, 'keyword')?.value;
}

export function findString(command: CommandNode, name: string): string | undefined {
  return getArgument(command, name, 'string')?.value;
}

export function findNumber(command: CommandNode, name: string): number | undefined {
  return getArgument(command, name, 'number')?.value;
}

export function findBoolean(command: CommandNode, name: string): boolean | undefined {
  return getArgument(command, name, 'boolean')?.value;
}

export function findPosition(
  command: CommandNode,
  name: string,
  context: CommandContext,
): Vector3 | undefined {
  const node = getArgument(command, name, 'position');
  return node && resolvePosition(node, context);
}

export function requireString(command: CommandNode, name: string): string {
  return requireArgument(command, name, 'string').value;
}

export function requireNumber(command: CommandNode, name: string): number {
  return requireArgument(command, name, 'number').value;
}

export function requireBlockPosition(command: CommandNode, name: string, context: CommandContext): Vector3 {
  return resolveBlockPosition(requireArgument(command, name, 'position'), context);
}

/** Returns the box between the arguments `from` and `to`. */
export function requireRegion(command: CommandNode, context: CommandContext): Box {
  return createBox(
    requireBlockPosition(command, 'from', context),
    requireBlockPosition(command, 'to', context),
  );
}

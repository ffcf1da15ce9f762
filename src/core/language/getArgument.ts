import type { CommandNode, ValueNode } from './syntaxTree';

export type ValueOfKind<Kind extends ValueNode['kind']> = Extract<ValueNode, { kind: Kind }>;

/** Returns the value of the parameter `parameterName`, or undefined when it is absent or of another kind. */
export function getArgument<Kind extends ValueNode['kind']>(
  command: CommandNode,
  parameterName: string,
  kind: Kind,
): ValueOfKind<Kind> | undefined {
  const value = findArgument(command, parameterName);
  return value?.kind === kind ? (value as ValueOfKind<Kind>) : undefined;
}

/** Returns the value of the parameter `parameterName`, whatever its kind. */
export function findArgument(command: CommandNode, parameterName: string): ValueNode | undefined {
  // The simulator calls this for every argument, and `find` with a closure took 8% of a run without a JIT.
  for (let index = 0; index < command.arguments.length; index++) {
    const argument = command.arguments[index];
    if (argument?.parameter.name === parameterName) return argument.value;
  }
  return undefined;
}

import type { CommandDefinition } from './commandDefinition';
import { COMMAND_DEFINITIONS } from './commands';
import type { CommandSpec, Overload } from './commandSpec';
import { createLazyValue } from '../lazy/createLazyValue';
import { compareVersions, type GameVersion } from './gameVersion';
import { parseOverloadSyntax } from './parseOverloadSyntax';

/** Keyed by name and by alias. Each command's syntax is parsed when the command is first used. */
const getCommandGetters = createLazyValue(() => {
  const getters = new Map<string, () => CommandSpec>();
  for (const definition of COMMAND_DEFINITIONS) {
    const getCommand = createLazyValue(() => createCommandSpec(definition));
    for (const name of [definition.name, ...(definition.aliases ?? [])]) getters.set(name, getCommand);
  }
  return getters;
});

/** Finds a command by its name or an alias, in any letter case. Each command is always the same object. */
export function findCommand(name: string): CommandSpec | undefined {
  const getters = getCommandGetters();
  return (getters.get(name) ?? getters.get(name.toLowerCase()))?.();
}

export const listCommands = createLazyValue<readonly CommandSpec[]>(() =>
  COMMAND_DEFINITIONS.flatMap(({ name }) => findCommand(name) ?? []),
);

/** Lists every name and alias. */
export const listCommandNames = createLazyValue<readonly string[]>(() => [...getCommandGetters().keys()]);

/** Returns the overloads that a pack with this `min_engine_version` may use. */
export function getOverloads(command: CommandSpec, engineVersion: GameVersion): Overload[] {
  return command.overloads.filter(
    ({ addedIn, removedIn }) =>
      (addedIn === undefined || compareVersions(engineVersion, addedIn) >= 0) &&
      (removedIn === undefined || compareVersions(engineVersion, removedIn) < 0),
  );
}

function createCommandSpec(definition: CommandDefinition): CommandSpec {
  const { name, aliases = [], permissionLevel, since, isEducationOnly = false } = definition;
  const overloads = definition.overloads.map((overload): Overload => {
    if (typeof overload === 'string') return { parameters: parseOverloadSyntax(overload) };
    const { syntax, addedIn, removedIn } = overload;
    return { parameters: parseOverloadSyntax(syntax), addedIn, removedIn };
  });
  return { name, aliases, permissionLevel, since, isEducationOnly, overloads };
}

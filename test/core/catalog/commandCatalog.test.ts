import {
  findCommand,
  type GameVersion,
  getOverloads,
  listCommandNames,
  listCommands,
} from '../../../src/core/catalog';

const overloads = listCommands().flatMap(({ name, overloads }) =>
  overloads.map(({ parameters }) => ({ name, parameters })),
);

function hasParameter(commandName: string, parameterName: string, engineVersion: GameVersion) {
  return getOverloads(findCommand(commandName)!, engineVersion).some(({ parameters }) =>
    parameters.some(({ name }) => name === parameterName),
  );
}

describe('findCommand', () => {
  it('finds a command by its alias', () => {
    expect(findCommand('tp')).toBe(findCommand('teleport'));
  });

  it('ignores letter case', () => {
    expect(findCommand('SetBlock')?.name).toBe('setblock');
  });

  it.each(['team', '', 'constructor', '__proto__'])('finds no command named "%s"', (name) => {
    expect(findCommand(name)).toBeUndefined();
  });

  it('records the first version of a later addition', () => {
    expect(findCommand('controlscheme')?.since).toEqual([1, 21, 80]);
  });

  it('marks the commands of Minecraft Education', () => {
    expect(findCommand('ability')?.isEducationOnly).toBe(true);
  });
});

describe('getOverloads', () => {
  it('selects block data values below 1.19.70', () => {
    expect(hasParameter('setblock', 'data', [1, 19, 60])).toBe(true);
  });

  it('drops block data values from 1.19.70', () => {
    expect(hasParameter('setblock', 'data', [1, 19, 70])).toBe(false);
  });

  it('selects no execute subcommand below 1.19.50', () => {
    expect(hasParameter('execute', 'action', [1, 19, 40])).toBe(false);
  });

  it('selects execute subcommands from 1.19.50', () => {
    expect(hasParameter('execute', 'action', [1, 19, 50])).toBe(true);
  });
});

describe('the command definitions', () => {
  it('use each name or alias once', () => {
    expect(listCommands().flatMap(({ name, aliases }) => [name, ...aliases])).toEqual(listCommandNames());
  });

  it('name the parameters of an overload uniquely', () => {
    const ambiguous = overloads.filter(
      ({ parameters }) => new Set(parameters.map(({ name }) => name)).size < parameters.length,
    );
    expect(ambiguous).toEqual([]);
  });

  it('put optional parameters last', () => {
    const misordered = overloads.filter(({ parameters }) =>
      parameters.some(({ isOptional }, index) => !isOptional && parameters[index - 1]?.isOptional),
    );
    expect(misordered).toEqual([]);
  });
});

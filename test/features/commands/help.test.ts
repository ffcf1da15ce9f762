import { listCommands } from '../../../src/core/catalog';
import {
  createLineContext,
  listCommandNodes,
  parseLine,
  SELECTOR_SCHEMA,
  validateLine,
} from '../../../src/core/language';
import { createPackSource } from '../../../src/core/pack/packSource';
import { describeCompletion, findCommandHelp } from '../../../src/features/commands';

const source = createPackSource({ main: '' }, { engineVersion: [1, 26, 70] });
const commandNames = listCommands().map(({ name }) => name);
const examples = commandNames.map((name) => findCommandHelp(name)?.example ?? '');

it('has an example of each command', () => {
  const exampleCommandNames = examples.map(
    (example) => listCommandNodes(parseLine(example, source.engineVersion))[0]?.spec.name,
  );
  expect(exampleCommandNames).toEqual(commandNames);
});

it('has no mistake in an example, apart from commands that only an operator may run', () => {
  const context = createLineContext(source);
  const invalidExamples = examples.filter((example) =>
    validateLine(example, context).some(({ code }) => code !== 'forbiddenCommand'),
  );
  expect(invalidExamples).toEqual([]);
});

it('finds help by an alias', () => {
  expect(findCommandHelp('tp')?.example).toBe('tp @s ~ ~10 ~');
});

it('has no help for an unknown command', () => {
  expect(findCommandHelp('constructor')).toBeUndefined();
});

it('describes every selector key', () => {
  const keys = [...SELECTOR_SCHEMA.parameters.keys()];
  expect(keys.filter((label) => !describeCompletion({ kind: 'selectorKey', label }))).toEqual([]);
});

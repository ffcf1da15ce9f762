import { createCompletionContext, indexPackSymbols } from '../../../../src/core/language';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';

function createContext(textByFunctionName: Record<string, string>) {
  const source = createPackSource(textByFunctionName);
  return createCompletionContext(source, runTaskSync(indexPackSymbols(source)), []);
}

it('lists the most used names first', () => {
  expect(createContext({ main: 'tag @s add blue\ntag @s add red', end: 'kill @a[tag=red]' }).tags).toEqual([
    'red',
    'blue',
  ]);
});

it('lists only the functions that exist', () => {
  expect(createContext({ main: 'function missing' }).functionNames).toEqual(['main']);
});

import { countExistingCommands } from '../../../../src/core/builders';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';

function countCommands(functions) {
  return runTaskSync(
    countExistingCommands(createPackSource(functions), { buildName: 'hut', functionName: 'main' }),
  );
}

it('includes the commands of called functions', () => {
  expect(countCommands({ main: 'function greet', greet: 'say a\nsay b' })).toBe(3);
});

it('leaves out the section that the build replaces', () => {
  expect(countCommands({ main: 'say a\n# region hut\nsay b\n# endregion hut' })).toBe(1);
});

it('is zero for a new function', () => {
  expect(countCommands({})).toBe(0);
});

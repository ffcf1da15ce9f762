import { createPackSource } from '../../../src/core/pack/packSource';
import { describeComment } from '../../../src/features/builders/output/describeComment';
import { createOutputSchema } from '../../../src/features/builders/output/outputSchema';
import { findRunFunction } from '../../../src/features/builders/runs/findRunFunction';
import { createPackReader } from '../../core/editing/createPackReader';
import { i18n } from '../../support/i18n';

describe('the name of a new function', () => {
  function getNameError(newFunction, mode = 'new') {
    const schema = createOutputSchema(i18n, createPackReader({ 'functions/main.mcfunction': '' }));
    return schema.safeParse({ mode, newFunction, existingFunction: 'main' }).error?.issues[0].message;
  }

  it.each([
    [' ', 'Enter a name'],
    ['main', 'already exists'],
    ['My House', 'small letters'],
    ['../house', 'small letters'],
    ['a'.repeat(50), '49 characters'],
  ])('is refused as "%s"', (name, expectedText) => {
    expect(getNameError(name)).toContain(expectedText);
  });

  it('is not checked when appending', () => {
    expect(getNameError('', 'append')).toBeUndefined();
  });
});

describe('the function of a saved run', () => {
  const run = { buildName: 'hut', outputPath: 'functions/hut.mcfunction' };
  const section = '# region hut\n# endregion hut\n';

  it.each([
    ['renamed', { shed: section }, 'shed'],
    ['duplicated', { copy: section, hut: section }, 'hut'],
    ['deleted', {}, 'hut'],
  ])('is found after it was %s', (_, functions, expectedName) => {
    expect(findRunFunction(createPackSource(functions), run)).toBe(expectedName);
  });
});

it('names the defuse function in the heading of a demolition', () => {
  expect(i18n._(describeComment({ code: 'demolition', defuseFunction: 'boom/defuse' }))).toContain(
    '/function boom/defuse',
  );
});

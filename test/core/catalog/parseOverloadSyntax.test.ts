import { parseOverloadSyntax } from '../../../src/core/catalog/parseOverloadSyntax';

it('reads angle brackets as a required parameter', () => {
  expect(parseOverloadSyntax('<from: position>')).toEqual([
    { name: 'from', type: 'position', isOptional: false },
  ]);
});

it('reads square brackets as an optional parameter', () => {
  expect(parseOverloadSyntax('[target: target]')).toMatchObject([{ isOptional: true }]);
});

it('names a bare keyword after itself', () => {
  expect(parseOverloadSyntax('facing')).toMatchObject([{ name: 'facing', type: 'keyword' }]);
});

it('reads a keyword list with first versions', () => {
  const [parameter] = parseOverloadSyntax('<mode: (keep|append@1.21.50)>');
  expect([...parameter!.keywords!.values()]).toEqual([
    { text: 'keep' },
    { text: 'append', since: [1, 21, 50] },
  ]);
});

it('reads a registry name as an identifier', () => {
  expect(parseOverloadSyntax('<filter: block>')).toMatchObject([{ type: 'identifier', registry: 'block' }]);
});

it('reads a bound with an open end', () => {
  expect(parseOverloadSyntax('<data: integer -1..>')).toMatchObject([{ min: -1, max: undefined }]);
});

it('names an unknown type in its error', () => {
  expect(() => parseOverloadSyntax('<amount: int>')).toThrow('got "int"');
});

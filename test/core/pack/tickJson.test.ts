import {
  addTickFunction,
  getTickFunctionNames,
  readTickJson,
  removeTickFunction,
} from '../../../src/core/pack/tickJson';

it('locates each name without its quotes', () => {
  expect(readTickJson('{ "values": [\n  "a/b"\n] }')).toEqual({
    kind: 'parsed',
    entries: [{ functionName: 'a/b', line: 2, from: 3, to: 6 }],
  });
});

it.each(['{}', '{ "values": "a" }', '{ "values": [1] }'])('rejects the values of %s', (text) => {
  expect(readTickJson(text).kind).toBe('invalidValues');
});

it('creates the file for the first function', () => {
  expect(getTickFunctionNames(addTickFunction(undefined, 'a'))).toEqual(['a']);
});

it('appends after a trailing comma', () => {
  expect(getTickFunctionNames(addTickFunction('{ "values": ["a",] }', 'b'))).toEqual(['a', 'b']);
});

it('lists a function only once', () => {
  expect(addTickFunction('{ "values": ["a"] }', 'a')).toBe('{ "values": ["a"] }');
});

it('refuses to rewrite an invalid file', () => {
  expect(addTickFunction('{ "values": ["a" }', 'b')).toBeUndefined();
});

it('removes every listing of a function', () => {
  expect(getTickFunctionNames(removeTickFunction('{ "values": ["a", "b", "a"] }', 'a'))).toEqual(['b']);
});

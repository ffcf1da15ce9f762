import { convertToOklab } from '../../../../src/core/builders/image/convertToOklab';

it.each([
  ['white', [255, 255, 255], [1, 0, 0]],
  ['red', [255, 0, 0], [0.628, 0.2249, 0.1258]],
  ['blue', [0, 0, 255], [0.452, -0.0325, -0.3115]],
] as const)('converts %s', (_name, [red, green, blue], expected) => {
  expect(convertToOklab(red, green, blue)).toEqual(expected.map((value) => expect.closeTo(value, 3)));
});

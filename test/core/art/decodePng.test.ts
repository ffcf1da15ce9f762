import { encode } from 'fast-png';
import { decodePng } from '../../../src/core/art/decodePng';

it.each([
  ['RGBA', { data: Uint8Array.of(1, 2, 3, 4) }, [1, 2, 3, 4]],
  ['RGB', { channels: 3, data: Uint8Array.of(1, 2, 3) }, [1, 2, 3, 255]],
  ['grayscale with alpha', { channels: 2, data: Uint8Array.of(9, 128) }, [9, 9, 9, 128]],
  ['16-bit', { channels: 3, depth: 16 as const, data: Uint16Array.of(65535, 0, 0) }, [255, 0, 0, 255]],
  ['indexed', { channels: 1, palette: [[0, 0, 255]], data: Uint8Array.of(0) }, [0, 0, 255, 255]],
])('decodes a PNG that is %s', (_, image, expectedPixel) => {
  expect([...decodePng(encode({ width: 1, height: 1, ...image })).data]).toEqual(expectedPixel);
});

it('throws for a truncated PNG', () => {
  const bytes = encode({ width: 1, height: 1, data: new Uint8Array(4) });
  expect(() => decodePng(bytes.slice(0, 40))).toThrow();
});

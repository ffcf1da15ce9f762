import { decode } from 'fast-png';
import { encodeImageUri } from '../../../src/core/art';

it('encodes pixels that decode unchanged', () => {
  const uri = encodeImageUri({ width: 2, height: 1, data: Uint8Array.of(1, 2, 3, 255, 4, 5, 6, 128) });
  const png = Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64');
  expect([...decode(png).data]).toEqual([1, 2, 3, 255, 4, 5, 6, 128]);
});

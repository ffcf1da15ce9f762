import { createImage } from '../../../../src/core/art';
import { listIdentifiers } from '../../../../src/core/catalog';
import { packTextures } from '../../../../src/features/preview/gl/packTextures';
import { buildContent } from '../buildContent';

it('fits every block of the catalog into the 256 layers of OpenGL ES 3.0', () => {
  const { mesh } = buildContent(listIdentifiers('block').map((id) => `setblock 0 0 0 ${id}`));
  expect(packTextures(mesh.textures).layerCount).toBeLessThanOrEqual(256);
});

it('pads the last layer to its full size', () => {
  const textures = Array.from({ length: 17 }, () => createImage(16, 16));
  expect(packTextures(textures).data).toHaveLength(2 * 16 * 256 * 4);
});

it('premultiplies alpha', () => {
  const texture = createImage(16, 16);
  texture.data.set([255, 255, 255, 0]);
  expect([...packTextures([texture]).data.subarray(0, 4)]).toEqual([0, 0, 0, 0]);
});

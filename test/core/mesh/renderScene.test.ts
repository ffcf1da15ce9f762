import { CHARACTER_LOOKS, getBackdrop, getChannels, getPixel, type RgbaImage } from '../../../src/core/art';
import {
  meshCharacter,
  meshEntityMarker,
  renderBlockThumbnail,
  renderScene,
  type Mesh,
  type RenderOptions,
} from '../../../src/core/mesh';
import { runTaskSync } from '../../../src/core/scheduler';
import { meshCommands } from './meshFixtures';

function renderMesh(mesh: Mesh, options?: Partial<RenderOptions>) {
  return runTaskSync(renderScene([{ mesh }], { width: 48, height: 48, ...options }));
}

function getAlpha(image: RgbaImage, x: number, y: number) {
  return getChannels(getPixel(image, x, y))[3];
}

it('leaves the background transparent without a backdrop', () => {
  expect(getAlpha(renderMesh(meshCommands(['setblock 0 0 0 stone'])), 0, 0)).toBe(0);
});

it('shows only the backdrop for an empty scene', () => {
  expect(getPixel(renderMesh(meshCommands([]), { backdrop: getBackdrop(1) }), 0, 0)).toBe(0x58a8f0);
});

it('leaves no gaps between adjacent quads', () => {
  const image = renderMesh(meshCommands(['fill -2 -2 -2 1 1 1 stone']));
  const centerRowAlphas = Array.from({ length: 30 }, (_, index) => getAlpha(image, 9 + index, 24));
  expect(new Set(centerRowAlphas)).toEqual(new Set([255]));
});

it('shows a block through the glass around it', () => {
  const image = renderMesh(meshCommands(['fill 0 0 0 2 2 2 glass', 'setblock 1 1 1 red_concrete']));
  const [red, green] = getChannels(getPixel(image, 21, 26));
  expect(red).toBeGreaterThan(green + 20);
});

it('softens edges when supersampling', () => {
  const { data } = renderMesh(meshCommands(['setblock 0 0 0 stone']), { supersampling: 2 });
  expect(data.filter((_value, index) => index % 4 === 3)).toContain(128);
});

it('draws the grass of a grass block on top', () => {
  const [red, green] = getChannels(getPixel(runTaskSync(renderBlockThumbnail('grass_block', 32)), 16, 8));
  expect(green).toBeGreaterThan(red + 40);
});

it('draws each character look differently', () => {
  expect(new Set(CHARACTER_LOOKS.map((look) => renderMesh(meshCharacter(look)).data.join())).size).toBe(8);
});

it('draws a marker for an entity type without a figure', () => {
  expect(getAlpha(renderMesh(meshEntityMarker('addon:wisp')), 24, 16)).toBe(255);
});

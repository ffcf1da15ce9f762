import { BLOCK_PALETTES } from '../../../../src/core/builders/image/blockPalettes';
import { imageBuilder } from '../../../../src/core/builders/image/imageBuilder';
import { getIdentifierVersion, resolveBlock } from '../../../../src/core/catalog';
import { getBoxSize } from '../../../../src/core/geometry/box';
import { countBlocksById } from '../../../../src/core/simulator';
import { generateProgram, getRejectedPaths, runProgram } from '../runProgram';
import { createCirclePicture, createPicture, encodeImage, paintImage } from './createPicture';

function buildWorld(overrides) {
  return runProgram(
    generateProgram(imageBuilder, { width: 8, palette: 'concrete', shape: 'wall', ...overrides }),
  ).world;
}

function getBlockCounts(overrides) {
  return Object.fromEntries(countBlocksById(buildWorld(overrides)));
}

function getBuiltSize(overrides) {
  return getBoxSize(buildWorld(overrides).getBounds()!);
}

describe('placement', () => {
  it('puts the top left pixel of a wall at the top, to the west', () => {
    expect(buildWorld({ picture: createPicture('RB', 'BB') }).getBlock({ x: -4, y: 7, z: -3 }).id).toBe(
      'red_concrete',
    );
  });

  it('puts the top left pixel of a floor in the ground, to the north-west', () => {
    const world = buildWorld({ picture: createPicture('RB', 'BB'), shape: 'floor' });
    expect(world.getBlock({ x: -4, y: -1, z: -10 }).id).toBe('red_concrete');
  });

  it('cuts off empty margins, so that the build stands on the ground', () => {
    expect(buildWorld({ picture: createPicture('...', '.R.', '...') }).getBounds()).toEqual({
      min: { x: -4, y: 0, z: -3 },
      max: { x: 3, y: 7, z: -3 },
    });
  });

  it('scales a tall picture down to the build limit', () => {
    expect(getBuiltSize({ picture: createPicture('R', 'R'), width: 128, groundLevel: 280 })).toEqual({
      x: 20,
      y: 40,
      z: 1,
    });
  });
});

describe('background', () => {
  const RING = createPicture('WWwWWW', 'WRRRRW', 'wRWWRW', 'WRWWRw', 'WRRRRW', 'WWWwWW');

  it('leaves out transparent pixels', () => {
    expect(getBlockCounts({ picture: createPicture('R.', 'RR') })).toEqual({ red_concrete: 48 });
  });

  it('keeps a plain background by default', () => {
    expect(getBlockCounts({ picture: RING, width: 12 })).toEqual({ red_concrete: 48, white_concrete: 96 });
  });

  it('removes a plain background only outside the subject', () => {
    expect(getBlockCounts({ picture: RING, removesBackground: true })).toEqual({
      red_concrete: 48,
      white_concrete: 16,
    });
  });

  it('keeps a subject that touches the border', () => {
    const picture = createPicture('WWWW', 'WRRW', 'WRRW');
    expect(getBlockCounts({ picture, removesBackground: true })).toEqual({ red_concrete: 64 });
  });

  it('removes nothing more from a picture that is already cut out', () => {
    expect(getBlockCounts({ picture: createPicture('...', '...', '.R.'), removesBackground: true })).toEqual({
      red_concrete: 64,
    });
  });

  it('has no commands when only background is left', () => {
    expect(
      generateProgram(imageBuilder, { picture: createPicture('WW'), removesBackground: true }).commandCount,
    ).toBe(0);
  });
});

describe('colors', () => {
  const MID_GRAY = encodeImage(paintImage(1, 1, () => 0xa8a8a8));

  it('matches one color to one block by default', () => {
    expect(getBlockCounts({ picture: MID_GRAY })).toEqual({ light_gray_concrete: 64 });
  });

  it('mixes the neighboring shades with natural colors', () => {
    const blockIds = Object.keys(getBlockCounts({ picture: MID_GRAY, hasNaturalColors: true }));
    expect(blockIds.sort()).toEqual(['light_gray_concrete', 'white_concrete']);
  });

  it('mixes no turquoise into a warm light gray', () => {
    const picture = encodeImage(paintImage(32, 32, (x) => 0xc0bcb4 + x * 0x010101));
    const blockCounts = getBlockCounts({ picture, width: 32, palette: 'all', hasNaturalColors: true });
    expect(blockCounts).not.toHaveProperty('diamond_block');
  });

  it('offers no block that falls, melts, decays or oxidizes', () => {
    expect(
      BLOCK_PALETTES.all.filter((id) => /sand$|gravel|powder|ice|snow|leaves|coral|copper|grass/.test(id)),
    ).toEqual([]);
  });

  it('offers only blocks that 1.21.0 has under their current name', () => {
    expect(
      BLOCK_PALETTES.all.filter((id) => resolveBlock(id)?.id !== id || getIdentifierVersion('block', id)),
    ).toEqual([]);
  });
});

describe('statue', () => {
  it('inflates a circle to a sphere at full depth', () => {
    expect(
      getBuiltSize({ picture: createCirclePicture(31), width: 31, shape: 'statue', depthPercent: 100 }),
    ).toEqual({ x: 31, y: 31, z: 31 });
  });

  it('is half as thick at half depth', () => {
    expect(
      getBuiltSize({ picture: createCirclePicture(31), width: 31, shape: 'statue', depthPercent: 50 }).z,
    ).toBe(15);
  });

  it("stays under the preview's block cap at the largest size", () => {
    const program = generateProgram(imageBuilder, {
      picture: createPicture('R', 'R', 'R'),
      width: 128,
      depthPercent: 100,
      groundLevel: -63,
    });
    expect(runProgram(program).warnings).toEqual([]);
  });
});

it.each([7, 129])('rejects a width of %i', (width) => {
  expect(getRejectedPaths(imageBuilder, { width })).toEqual(['width']);
});

it('rejects pixels that do not match the size of the picture', () => {
  expect(getRejectedPaths(imageBuilder, { picture: { ...createPicture('RR'), height: 2 } })).toEqual([
    'picture.pixels',
  ]);
});

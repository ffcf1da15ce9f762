import { TRANSPARENT } from '../../../../src/core/art/color';
import { NORMALS } from '../../../../src/core/geometry/direction';
import { PALETTE_NAMES } from '../../../../src/core/builders/image/blockPalettes';
import { createMosaic } from '../../../../src/core/builders/image/createMosaic';
import { imageBuilder } from '../../../../src/core/builders/image/imageBuilder';
import { IMAGE_RANGES, IMAGE_SHAPES } from '../../../../src/core/builders/image/imageParameters';
import { inflateSilhouette } from '../../../../src/core/builders/image/inflateSilhouette';
import { runTaskSync } from '../../../../src/core/scheduler';
import { AIR_PALETTE_INDEX, World } from '../../../../src/core/simulator';
import { createSampler } from '../createSampler';
import { generateProgram, getProgramDiagnostics, runProgram } from '../runProgram';
import { encodeImage, paintImage } from './createPicture';

const PICTURE_SIZE = 24;
const COLOR_RANGE = { minimum: 0, maximum: 0xffffff };

const { pickInteger, pickElement } = createSampler(8);

/** Overlapping circles on a transparent background. */
function pickPicture() {
  const circles = Array.from({ length: 6 }, () => ({
    x: pickInteger({ minimum: 0, maximum: PICTURE_SIZE - 1 }),
    y: pickInteger({ minimum: 0, maximum: PICTURE_SIZE - 1 }),
    radius: pickInteger({ minimum: 1, maximum: 8 }),
    color: pickInteger(COLOR_RANGE),
  }));
  const findCircle = (x, y) =>
    circles.find((circle) => Math.hypot(circle.x - x, circle.y - y) <= circle.radius);
  return encodeImage(
    paintImage(PICTURE_SIZE, PICTURE_SIZE, (x, y) => findCircle(x, y)?.color ?? TRANSPARENT),
  );
}

const SAMPLES = [8, 9, 13, 16, 21, 27, 32, 45, 64, 77, 101, 128].map((width, index) => ({
  picture: pickPicture(),
  width,
  shape: IMAGE_SHAPES[index % IMAGE_SHAPES.length],
  depthPercent: pickInteger(IMAGE_RANGES.depthPercent),
  isHollow: pickElement([true, false]),
  palette: pickElement(PALETTE_NAMES),
  hasNaturalColors: pickElement([true, false]),
  removesBackground: pickElement([true, false]),
  groundLevel: pickInteger(IMAGE_RANGES.groundLevel),
}));

function runBuilder(parameters) {
  return runProgram(generateProgram(imageBuilder, parameters));
}

/** Places the mosaic of a solid build one cell at a time, without merging or commands. */
function createExpectedWorld(parameters) {
  const mosaic = runTaskSync(createMosaic(parameters))!;
  const radii =
    parameters.shape === 'statue'
      ? runTaskSync(inflateSilhouette(mosaic, parameters.depthPercent))
      : mosaic.cells.map(Math.sign);
  const centerZ = -2 - radii.reduce((first, second) => Math.max(first, second));
  const world = new World();
  mosaic.cells.forEach((cell, index) => {
    if (cell === 0) return;
    const block = mosaic.palette[cell - 1]!;
    const x = (index % mosaic.width) - Math.floor(mosaic.width / 2);
    const y = mosaic.height - 1 - Math.floor(index / mosaic.width);
    const offset = radii[index]! - 1;
    if (parameters.shape === 'floor') world.setBlock({ x, y: -1, z: -3 - y }, block);
    else world.fillBox({ min: { x, y, z: centerZ - offset }, max: { x, y, z: centerZ + offset } }, block);
  });
  return world;
}

/** Returns the first position within `bounds` at which `world` differs from `getExpectedId`. */
function findDifference(world, { min, max }, getExpectedId) {
  for (let x = min.x; x <= max.x; x++) {
    for (let y = min.y; y <= max.y; y++) {
      for (let z = min.z; z <= max.z; z++) {
        if (world.getBlock({ x, y, z }).id !== getExpectedId({ x, y, z })) return { x, y, z };
      }
    }
  }
  return undefined;
}

function expectSameBlocks(world, expectedWorld) {
  expect(world.blockCount).toBe(expectedWorld.blockCount);
  expect(
    findDifference(world, expectedWorld.getBounds(), (position) => expectedWorld.getBlock(position).id),
  ).toBeUndefined();
}

const FACE_OFFSETS = Object.values(NORMALS);

function touchesAir(world, { x, y, z }) {
  return FACE_OFFSETS.some(
    (offset) => world.getPaletteIndex(x + offset.x, y + offset.y, z + offset.z) === AIR_PALETTE_INDEX,
  );
}

describe.each(SAMPLES)('a $shape of width $width', (parameters) => {
  it('has no diagnostics', () => {
    expect(getProgramDiagnostics(generateProgram(imageBuilder, parameters))).toEqual([]);
  });

  it('runs within the limits of the game and of the preview', () => {
    expect(runBuilder(parameters).warnings).toEqual([]);
  });

  it('ends below the build limit', () => {
    expect(parameters.groundLevel + runBuilder(parameters).world.getBounds()!.max.y).toBeLessThanOrEqual(319);
  });

  it('places exactly the intended blocks', () => {
    expectSameBlocks(runBuilder({ ...parameters, isHollow: false }).world, createExpectedWorld(parameters));
  });

  it('leaves no holes in a hollow statue, which is exactly the surface of the solid one', () => {
    const solid = runBuilder({ ...parameters, shape: 'statue', isHollow: false }).world;
    const hollow = runBuilder({ ...parameters, shape: 'statue', isHollow: true }).world;
    const getSurfaceId = (position) => (touchesAir(solid, position) ? solid.getBlock(position).id : 'air');
    expect(findDifference(hollow, solid.getBounds(), getSurfaceId)).toBeUndefined();
  });
});

it('places exactly the intended blocks when it needs more than 10,000 commands', () => {
  const picture = encodeImage(paintImage(128, 128, () => pickInteger(COLOR_RANGE)));
  const parameters = { ...imageBuilder.defaultParameters, picture, width: 128, depthPercent: 10 };
  const program = generateProgram(imageBuilder, parameters);
  expect(program.commandCount).toBeGreaterThan(10_000);
  expectSameBlocks(runProgram(program).world, createExpectedWorld(parameters));
});

import {
  BLAST_TICK_COUNT,
  demolitionBuilder,
} from '../../../../src/core/builders/demolition/demolitionBuilder';
import { DEMOLITION_RANGES, fitSpacing } from '../../../../src/core/builders/demolition/demolitionParameters';
import { listCharges } from '../../../../src/core/builders/demolition/listCharges';
import { countBlocksById } from '../../../../src/core/simulator';
import { createSampler } from '../createSampler';
import { generateProgram, getProgramDiagnostics, getRejectedPaths, runProgram } from '../runProgram';

const SMALL_REGION = { from: { x: 4, y: 0, z: 4 }, to: { x: 6, y: 2, z: 6 } };
const LARGE_REGION = { from: { x: -66, y: -1, z: -32 }, to: { x: -3, y: 100, z: 31 } };

const { pickInteger } = createSampler(1);

function pickDemolition() {
  const { x, y, z, spacing, fuseTicks } = DEMOLITION_RANGES;
  const pickCorner = () => ({ x: pickInteger(x), y: pickInteger(y), z: pickInteger(z) });
  const parameters = {
    from: pickCorner(),
    to: pickCorner(),
    spacing: pickInteger(spacing),
    fuseTicks: pickInteger(fuseTicks),
  };
  return demolitionBuilder.schema.safeParse(parameters).data ?? pickDemolition();
}

const DEMOLITIONS = [
  { ...demolitionBuilder.defaultParameters, fuseTicks: 1 },
  { ...demolitionBuilder.defaultParameters, fuseTicks: 600 },
  { ...LARGE_REGION, spacing: 8, fuseTicks: 1 },
  ...Array.from({ length: 8 }, pickDemolition),
];

function listDetonators({ entities }) {
  return entities.filter(({ spawnEvent }) => spawnEvent === 'minecraft:crystal_explode');
}

function appendCommand(program, command) {
  return { ...program, entryText: `${program.entryText}${command}` };
}

describe.each(DEMOLITIONS)('%j', (parameters) => {
  const program = generateProgram(demolitionBuilder, parameters);
  const charges = listCharges(parameters);
  const finalResult = runProgram(program, { tickCount: parameters.fuseTicks + 2 });

  it('has no diagnostics', () => {
    expect(getProgramDiagnostics(program)).toEqual([]);
  });

  it('runs within the limits of the game', () => {
    expect(finalResult.warnings).toEqual([]);
  });

  it('places TNT at every charge', () => {
    expect(charges.filter((position) => finalResult.world.getBlock(position).id !== 'tnt')).toEqual([]);
  });

  it('leaves no other block', () => {
    expect(finalResult.world.blockCount).toBe(charges.length);
  });

  it('detonates every charge once, at the tick of the fuse', () => {
    expect(listDetonators(finalResult).map(({ spawnTick }) => spawnTick)).toEqual(
      charges.map(() => parameters.fuseTicks),
    );
  });
});

describe('charges', () => {
  it('lie one block inside the walls, at the spacing', () => {
    const charges = listCharges({ from: { x: 10, y: 0, z: 10 }, to: { x: 16, y: 2, z: 16 }, spacing: 2 });
    expect(
      charges
        .map(({ x, y, z }) => `${x} ${y} ${z}`)
        .sort()
        .join(', '),
    ).toBe('11 1 11, 11 1 13, 11 1 15, 13 1 11, 13 1 15, 15 1 11, 15 1 13, 15 1 15');
  });

  it('leave out the place where the player stands', () => {
    const charges = listCharges({ from: { x: -1, y: -1, z: -1 }, to: { x: 4, y: 1, z: 1 }, spacing: 3 });
    expect(charges).toEqual([{ x: 3, y: 0, z: 0 }]);
  });
});

describe('the fuse', () => {
  const program = generateProgram(demolitionBuilder, { ...SMALL_REGION, fuseTicks: 60 });
  const defusedProgram = appendCommand(program, 'function castle/build/defuse');

  it('detonates where the player lit it after the player has left', () => {
    const scene = { player: { position: { x: 200, y: 70, z: -300 } } };
    const result = runProgram(appendCommand(program, 'tp @s 0 0 0'), { scene, tickCount: 60 });
    expect(listDetonators(result).map(({ position }) => position)).toEqual([{ x: 205.5, y: 71, z: -294.5 }]);
  });

  it('counts down the seconds', () => {
    expect(runProgram(program, { tickCount: 60 }).titles.map(({ text }) => text)).toEqual(['3', '2', '1']);
  });

  it('keeps its chunks loaded while the summoned TNT burns', () => {
    expect(runProgram(program, { tickCount: 60 + 80 }).tickingAreas).toHaveLength(1);
  });

  it('moves its marker out of the blast', () => {
    const { entities } = runProgram(program, { tickCount: 60 });
    expect(entities.find(({ type }) => type === 'armor_stand')?.position.y).toBe(339);
  });

  it('removes its marker, objective and ticking area after the blast', () => {
    const { entities, objectives, tickingAreas } = runProgram(program, { tickCount: 60 + BLAST_TICK_COUNT });
    const markers = entities.filter(({ type }) => type === 'armor_stand');
    expect([markers.length, objectives.size, tickingAreas.length]).toEqual([0, 0, 0]);
  });

  it('detonates only at the second position when it is lit twice', () => {
    const command = 'execute positioned ~20 ~ ~ run function second_run';
    const helperTexts = new Map(program.helperTexts).set('second_run', program.entryText);
    const result = runProgram({ ...appendCommand(program, command), helperTexts }, { tickCount: 60 });
    expect(listDetonators(result).map(({ position }) => position.x)).toEqual([25.5]);
  });

  it('does not detonate once defused', () => {
    expect(runProgram(defusedProgram, { tickCount: 61 }).entities.map(({ type }) => type)).toEqual([
      'player',
    ]);
  });

  it('loses its TNT once defused', () => {
    expect(countBlocksById(runProgram(defusedProgram).world).has('tnt')).toBe(false);
  });
});

describe('parameters', () => {
  it.each([
    ['a region without an interior', { from: { x: 4, y: 0, z: 4 }, to: { x: 9, y: 1, z: 9 } }, 'to.y'],
    [
      'a region that only holds the player',
      { from: { x: -1, y: -1, z: -1 }, to: { x: 1, y: 1, z: 1 } },
      'from.x',
    ],
    ['too much TNT', { ...LARGE_REGION, spacing: 1 }, 'spacing'],
    ['a spacing of zero', { spacing: 0 }, 'spacing'],
    ['a fuse of 601 ticks', { fuseTicks: 601 }, 'fuseTicks'],
  ])('reject %s', (_, overrides, expectedPath) => {
    expect(getRejectedPaths(demolitionBuilder, overrides)).toEqual([expectedPath]);
  });

  it('fit a large region with the smallest spacing that is allowed', () => {
    expect(fitSpacing({ ...LARGE_REGION, spacing: 3, fuseTicks: 20 })).toBe(6);
  });
});

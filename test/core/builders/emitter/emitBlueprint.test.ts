import { createFill, createPlacement, emitBlueprint } from '../../../../src/core/builders';
import { createBox } from '../../../../src/core/geometry/box';
import { runTaskSync } from '../../../../src/core/scheduler';
import { countBlocksById } from '../../../../src/core/simulator';
import { getProgramDiagnostics, runProgram, TEST_CONTEXT } from '../runProgram';

const NEAR_POSITION = { x: 5, y: 0, z: -2 };
const FAR_POSITION = { x: 100, y: 0, z: 0 };

function emitOperations(operations, contextOverrides = {}) {
  const blueprint = { heading: { code: 'image' }, sections: [{ operations }] } as const;
  return runTaskSync(emitBlueprint(blueprint, { ...TEST_CONTEXT, ...contextOverrides }));
}

function createPlacements(count) {
  return Array.from({ length: count }, (_, index) =>
    createPlacement(
      { x: 2 + (index % 20), y: Math.floor(index / 400), z: Math.floor(index / 20) % 20 },
      'stone',
    ),
  );
}

describe('a build that fits one call', () => {
  it('is one function of relative commands under its heading', () => {
    expect(emitOperations([createPlacement(NEAR_POSITION, 'stone')]).entryText).toBe(
      '# image\nsetblock ~5 ~ ~-2 stone\n',
    );
  });

  it('splits a fill of more than 32,768 blocks', () => {
    const box = createBox({ x: 2, y: 0, z: 2 }, { x: 31, y: 99, z: 31 });
    expect(runProgram(emitOperations([createFill(box, 'stone')])).world.blockCount).toBe(90_000);
  });

  it('places a lantern after the block that supports it', () => {
    const program = emitOperations([
      createPlacement({ ...NEAR_POSITION, y: 1 }, 'lantern'),
      createPlacement(NEAR_POSITION, 'stone'),
    ]);
    expect(program.entryText).toMatch(/stone\n.*lantern\n/);
  });

  it('refuses to build on the player', () => {
    expect(() => emitOperations([createPlacement({ x: 0, y: 1, z: 0 }, 'stone')])).toThrow(
      'PLAYER_CLEARANCE',
    );
  });

  it('needs no helper at 9,999 commands', () => {
    expect(emitOperations(createPlacements(9_999)).helperTexts.size).toBe(0);
  });
});

describe('a staged build', () => {
  const farProgram = emitOperations([createPlacement(FAR_POSITION, 'stone')]);

  it('places more blocks than one call allows', () => {
    const { world } = runProgram(emitOperations(createPlacements(10_400)));
    expect([...countBlocksById(world)]).toEqual([['stone', 10_400]]);
  });

  it('is used when the receiving function already runs many commands', () => {
    expect(emitOperations(createPlacements(20), { existingCommandCount: 9_990 }).tickFunction).toBe(
      'castle/build/tick',
    );
  });

  it('has no diagnostics', () => {
    expect(getProgramDiagnostics(farProgram)).toEqual([]);
  });

  it('has no diagnostics in a namespace that starts with a digit', () => {
    const program = emitOperations([createPlacement(FAR_POSITION, 'stone')], {
      namespace: '3d',
      buildName: '3d/house',
    });
    expect(getProgramDiagnostics(program)).toEqual([]);
  });

  it('waits for distant chunks', () => {
    expect(farProgram.entryText).toContain('schedule on_area_loaded add ~100 ~ ~ ~100 ~ ~');
  });

  it('stays where the player ran it after the player has left', () => {
    const program = { ...farProgram, entryText: `${farProgram.entryText}tp @s 0 0 0` };
    const { bounds } = runProgram(program, { scene: { player: { position: { x: -500, y: 70, z: 300 } } } });
    expect(bounds).toEqual({ min: { x: -400, y: 70, z: 300 }, max: { x: -400, y: 70, z: 300 } });
  });

  it('removes its marker, barrier, objective and ticking area', () => {
    const { entities, objectives, tickingAreas, world } = runProgram(farProgram);
    expect([entities.length, objectives.size, tickingAreas.length, world.blockCount]).toEqual([1, 0, 0, 1]);
  });

  it('keeps a barrier that the player already stood on', () => {
    const position = { x: 0, y: -1, z: 0 };
    const { world } = runProgram(farProgram, { scene: { blocks: [{ id: 'barrier', from: position }] } });
    expect(world.getBlock(position).id).toBe('barrier');
  });

  it('runs without warnings when it is started twice', () => {
    const program = { ...farProgram, entryText: farProgram.entryText.repeat(2) };
    expect(runProgram(program, { tickCount: 10 }).warnings).toEqual([]);
  });

  it('keeps a block that has replaced its barrier', () => {
    const program = { ...farProgram, entryText: `${farProgram.entryText}setblock ~ ~-1 ~ gold_block` };
    expect(runProgram(program).world.getBlock({ x: 0, y: -1, z: 0 }).id).toBe('gold_block');
  });

  it('moves its ticking area when it is started again after its marker was killed', () => {
    const { entryText, helperTexts } = farProgram;
    const program = {
      ...farProgram,
      entryText: `${entryText}kill @e[type=armor_stand]\nexecute positioned 1600 0 0 run function second_run`,
      helperTexts: new Map(helperTexts).set('second_run', entryText),
    };
    expect(runProgram(program, { tickCount: 0 }).tickingAreas.map(({ box }) => box.min.x)).toEqual([1600]);
  });

  it('covers more than 100 chunks with several ticking areas', () => {
    const program = emitOperations([createPlacement({ x: 200, y: 0, z: 200 }, 'stone')]);
    expect(runProgram(program, { tickCount: 0 }).tickingAreas).toHaveLength(4);
  });
});

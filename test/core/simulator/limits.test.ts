import { getWarningCodes, simulateCode } from './simulateCode';

const OVERSIZED_BUILD = Array.from(
  { length: 16 },
  (_, index) => `fill 0 ${index * 8} 0 63 ${index * 8 + 7} 63 stone`,
);

describe('command limit', () => {
  it('counts nested commands and the function line', () => {
    const { warnings } = simulateCode('function long', {
      functions: { long: 'testfor @s\n'.repeat(10_000) },
    });
    expect(warnings).toMatchObject([
      { code: 'commandLimit', path: 'functions/long.mcfunction', line: 10_000 },
    ]);
  });

  it('starts again for each tick', () => {
    expect(
      getWarningCodes(Array(6_000).fill('testfor @s'), { tickFunctions: ['main'], tickCount: 1 }),
    ).toEqual([]);
  });
});

describe('block limit', () => {
  it('keeps exactly 500,000 blocks', () => {
    expect(simulateCode(OVERSIZED_BUILD).world.blockCount).toBe(500_000);
  });

  it('warns on the first line that exceeds it', () => {
    expect(simulateCode([...OVERSIZED_BUILD, 'setblock -9 0 0 dirt']).warnings).toMatchObject([
      { code: 'blockLimit', line: 16 },
    ]);
  });

  it('does not count overwritten blocks', () => {
    expect(simulateCode(Array(20).fill('fill 0 0 0 31 31 31 stone')).isCapped).toBe(false);
  });
});

describe('runaway packs', () => {
  it('bounds the memory of scattered blocks', () => {
    expect(
      getWarningCodes(Array.from({ length: 3_001 }, (_, index) => `setblock ${index * 1_000} 0 0 stone`)),
    ).toEqual(['chunkLimit']);
  });

  it('bounds entities that double on every line', () => {
    expect(simulateCode(Array(13).fill('execute as @e run summon pig')).entities).toHaveLength(2_000);
  });

  it('stops multiplying forks', () => {
    const code = [
      ...Array(10).fill('execute as @e run summon pig'),
      `execute ${'as @e '.repeat(60)}run say hi`,
    ];
    expect(getWarningCodes(code)).toEqual(['workLimit']);
  });

  it('stops a function that schedules itself twice', () => {
    const code = Array(2).fill('schedule delay add main 1 append');
    expect(getWarningCodes(code, { tickCount: 100 })).toEqual(['workLimit']);
  });
});

import { createProgramSource, getStagingTickCount } from '../../../../src/core/builders';
import { houseBuilder } from '../../../../src/core/builders/house/houseBuilder';
import { generateProgram } from '../runProgram';

const stagedProgram = generateProgram(houseBuilder, { width: 64, depth: 64 });

function getTickCount(entryText) {
  return getStagingTickCount(createProgramSource({ ...stagedProgram, entryText }, 'main'), 'main');
}

it.each(['# region castle/build', 'function castle/build'])(
  'finishes the staged build after `%s`',
  (text) => {
    expect(getTickCount(text)).toBe(stagedProgram.tickCount);
  },
);

it('is zero for a function that starts no staged build', () => {
  expect(getTickCount('function other')).toBe(0);
});

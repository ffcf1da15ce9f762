import { findEntryFunctions } from '../../../../src/core/pack/export/findEntryFunctions';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';

function findEntries(...sourceArguments: Parameters<typeof createPackSource>) {
  return runTaskSync(findEntryFunctions(createPackSource(...sourceArguments)));
}

it('omits a function that another one calls', () => {
  expect(findEntries({ house: 'execute as @p run function roof', roof: 'say roof' })).toEqual(['house']);
});

it('omits a function that runs every tick', () => {
  const tickJson = { path: 'functions/tick.json', text: '{ "values": ["clock"] }' };
  expect(findEntries({ clock: 'say tick' }, { tickJson })).toEqual([]);
});

it('omits a function without commands', () => {
  expect(findEntries({ main: '# Nothing yet\n\n' })).toEqual([]);
});

it('puts conventional names first', () => {
  expect(findEntries({ arch: 'say a', 'game/start': 'say b', main: 'say c' })).toEqual([
    'main',
    'game/start',
    'arch',
  ]);
});

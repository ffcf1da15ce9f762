import { planMove } from '../../../src/core/editing/planMove';
import { runTaskSync } from '../../../src/core/scheduler';
import { createPackReader } from './createPackReader';

function renameDirectory(otherFiles) {
  const pack = createPackReader({ 'functions/old/roof.mcfunction': '', ...otherFiles });
  return runTaskSync(planMove(pack, { path: 'functions/old', isDirectory: true }, 'functions/new'));
}

it('moves only the files inside the directory', () => {
  expect(renameDirectory({ 'functions/older.mcfunction': '' }).changes).toEqual([
    { kind: 'move', path: 'functions/old/roof.mcfunction', destinationPath: 'functions/new/roof.mcfunction' },
  ]);
});

it('updates calls but not message text', () => {
  const { changes } = renameDirectory({ 'functions/main.mcfunction': 'function old/roof\nsay old/roof' });
  expect(changes[0].text).toBe('function new/roof\nsay old/roof');
});

it('updates tick.json', () => {
  const { changes } = renameDirectory({ 'functions/tick.json': '{"values": ["old/roof"]}' });
  expect(changes[0].text).toBe('{"values": ["new/roof"]}');
});

it('lists the scripts that mention the whole name', () => {
  const { mentioningPaths } = renameDirectory({
    'scripts/a.js': 'player.runCommand("function old/roof");',
    'scripts/b.js': 'player.runCommand("function old/roof_2");',
  });
  expect(mentioningPaths).toEqual(['scripts/a.js']);
});

import { listTreeRows } from '../../../src/core/editing/listTreeRows';
import { summarizeProblems } from '../../../src/core/editing/summarizeProblems';

function listRowPaths(paths, expandedPaths) {
  return listTreeRows(paths, (path) => expandedPaths.includes(path)).map((row) => row.path);
}

it('lists the fixed rows of an empty pack', () => {
  expect(listRowPaths([], ['functions'])).toEqual([
    'functions',
    'functions/tick.json',
    'manifest.json',
    'pack_icon.png',
  ]);
});

it('hides the content of a collapsed directory', () => {
  expect(listRowPaths(['scripts/a.js'], []).at(-1)).toBe('scripts');
});

it('sorts numbers by value', () => {
  expect(listRowPaths(['a/10', 'a/2'], ['a']).slice(-2)).toEqual(['a/2', 'a/10']);
});

it('adds up the problems below a directory', () => {
  const diagnostics = [
    { path: 'a/b/c', severity: 'error' },
    { path: 'a/d', severity: 'warning' },
  ];
  expect(summarizeProblems(diagnostics).get('a')).toEqual({ problemCount: 2, hasError: true });
});

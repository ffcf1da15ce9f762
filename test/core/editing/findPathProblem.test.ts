import { findCopyPath, findPathProblem } from '../../../src/core/editing/findPathProblem';

const PATHS = [
  'functions/main.mcfunction',
  'functions/my house/roof.mcfunction',
  'functions/town/well.mcfunction',
];
const MAIN = { path: 'functions/main.mcfunction', isDirectory: false };
const TOWN = { path: 'functions/town', isDirectory: true };

it('accepts a new name in an existing directory', () => {
  expect(findPathProblem(PATHS, 'functions/town/gate.mcfunction')).toBeUndefined();
});

it('accepts an imported directory name that has a space', () => {
  expect(findPathProblem(PATHS, 'functions/my house/door.mcfunction')).toBeUndefined();
});

it.each([
  'functions/.mcfunction',
  'functions/../a.mcfunction',
  'functions//a.mcfunction',
  'functions/a b.mcfunction',
  'functions/a\\b.mcfunction',
])('refuses the name in %s', (path) => {
  expect(findPathProblem(PATHS, path)).toEqual({ kind: 'invalidName' });
});

it('refuses a path of more than 80 characters', () => {
  expect(findPathProblem(PATHS, 'a'.repeat(81))).toEqual({ kind: 'tooLong' });
});

it('refuses an existing path', () => {
  expect(findPathProblem(PATHS, MAIN.path)).toEqual({ kind: 'collision', existingPath: MAIN.path });
});

it('refuses a path below a file', () => {
  expect(findPathProblem(PATHS, `${MAIN.path}/a.mcfunction`)).toEqual({
    kind: 'collision',
    existingPath: MAIN.path,
  });
});

it('refuses a file that differs only in letter case', () => {
  expect(findPathProblem(PATHS, 'functions/Main.mcfunction')).toEqual({
    kind: 'caseCollision',
    existingPath: MAIN.path,
  });
});

it('refuses a directory that differs only in letter case', () => {
  expect(findPathProblem(PATHS, 'functions/Town/gate.mcfunction')).toEqual({
    kind: 'caseCollision',
    existingPath: TOWN.path,
  });
});

it('lets a file change its own letter case', () => {
  expect(findPathProblem(PATHS, 'functions/Main.mcfunction', MAIN)).toBeUndefined();
});

it('refuses to move a directory into itself', () => {
  expect(findPathProblem(PATHS, 'functions/town/old', TOWN)).toEqual({ kind: 'insideItself' });
});

it('numbers a copy past the existing copies', () => {
  expect(findCopyPath([...PATHS, 'functions/MAIN_2.mcfunction'], MAIN)).toBe('functions/main_3.mcfunction');
});

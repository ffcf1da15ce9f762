import { getConflictCopyPath, isConflictCopyPath } from '../../../src/core/pack/conflictCopy';

it('numbers a copy past those that exist', () => {
  expect(getConflictCopyPath('a/b.json', (path) => path === 'a/b.conflict-1.json')).toBe(
    'a/b.conflict-2.json',
  );
});

it.each(['a.b/LICENSE', 'functions/main.mcfunction'])('recognizes the copy of %s', (path) => {
  expect(isConflictCopyPath(getConflictCopyPath(path, () => false))).toBe(true);
});

it('does not mistake a function named conflict for a copy', () => {
  expect(isConflictCopyPath('functions/conflict-1.mcfunction')).toBe(false);
});

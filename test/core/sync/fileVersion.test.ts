import { ABSENT_VERSION, advanceVersion, decideSync } from '../../../src/core/sync/fileVersion';

const BASE_VERSION = advanceVersion(ABSENT_VERSION, 'phone', { hash: 'base', modifiedAt: 100 });

it('prefers a descendant whose device has a slow clock', () => {
  const descendant = advanceVersion(BASE_VERSION, 'tablet', { hash: 'edit', modifiedAt: 1 });
  expect(decideSync(BASE_VERSION, descendant)).toMatchObject({ winner: 'remote', isConflict: false });
});

it('sees no conflict when both devices made the same edit', () => {
  const local = advanceVersion(BASE_VERSION, 'phone', { hash: 'edit', modifiedAt: 200 });
  const remote = advanceVersion(BASE_VERSION, 'tablet', { hash: 'edit', modifiedAt: 300 });
  expect(decideSync(local, remote).isConflict).toBe(false);
});

it('sees a conflict between equal vectors, as after restoring one backup to two devices', () => {
  const local = advanceVersion(BASE_VERSION, 'phone', { hash: 'first', modifiedAt: 200 });
  const remote = advanceVersion(BASE_VERSION, 'phone', { hash: 'second', modifiedAt: 300 });
  expect(decideSync(local, remote).isConflict).toBe(true);
});

it('resolves a conflict between simultaneous edits alike on both devices', () => {
  const first = advanceVersion(BASE_VERSION, 'phone', { hash: 'first', modifiedAt: 200 });
  const second = advanceVersion(BASE_VERSION, 'tablet', { hash: 'second', modifiedAt: 200 });
  expect(decideSync(first, second).mergedVersion).toEqual(decideSync(second, first).mergedVersion);
});

import { applyUndoableChanges } from '../../../src/features/storage/applyUndoableChanges';
import { OpenProject } from '../../../src/features/storage/OpenProject';

const ORIGINAL_BYTES = new TextEncoder().encode('\ufeffone\r\n');

jest.useFakeTimers();

function createProject() {
  return new OpenProject('id', new Map([['a.txt', ORIGINAL_BYTES]]), async () => {});
}

it('restores a deleted file byte for byte', () => {
  const project = createProject();
  applyUndoableChanges(project, [{ kind: 'delete', path: 'a.txt' }])();
  expect(project.readBytes('a.txt')).toEqual(ORIGINAL_BYTES);
});

it('reverses a move', () => {
  const project = createProject();
  applyUndoableChanges(project, [{ kind: 'move', path: 'a.txt', destinationPath: 'b.txt' }])();
  expect(project.paths).toEqual(['a.txt']);
});

it('reverses an edit', () => {
  const project = createProject();
  applyUndoableChanges(project, [{ kind: 'writeText', path: 'a.txt', text: 'two' }])();
  expect(project.readText('a.txt')).toBe('one\n');
});

it('does not overwrite a later edit', () => {
  const project = createProject();
  const undoChanges = applyUndoableChanges(project, [{ kind: 'writeText', path: 'a.txt', text: 'two' }]);
  project.applyChanges([{ kind: 'writeText', path: 'a.txt', text: 'three' }]);
  undoChanges();
  expect(project.readText('a.txt')).toBe('three');
});

it('reverses an edit of a file that also moved', () => {
  const project = createProject();
  applyUndoableChanges(project, [
    { kind: 'writeText', path: 'a.txt', text: 'two' },
    { kind: 'move', path: 'a.txt', destinationPath: 'b.txt' },
  ])();
  expect(project.readFiles()).toEqual(new Map([['a.txt', ORIGINAL_BYTES]]));
});

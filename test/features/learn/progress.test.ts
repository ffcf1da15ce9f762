import { LABS } from '../../../src/features/learn/content/labs';
import { formatProgressSummary } from '../../../src/features/learn/progress/describeProgress';
import {
  applyProgressEvent,
  findNextLab,
  INITIAL_PROGRESS,
  type LabProgress,
} from '../../../src/features/learn/progress/labProgress';
import { i18n } from '../../support/i18n';

const lab = LABS[0]!;
const STARTED: LabProgress = { ...INITIAL_PROGRESS, state: 'inProgress', stepIndex: 2, updatedAt: 1 };
const COMPLETED: LabProgress = { ...STARTED, state: 'completed', passedStepCount: 6 };

describe('applyProgressEvent', () => {
  it('completes a Lab when its last step passes', () => {
    expect(applyProgressEvent(lab, STARTED, { kind: 'stepPassed', stepIndex: 5 }).state).toBe('completed');
  });

  it('keeps a Lab completed when an early step passes again', () => {
    expect(applyProgressEvent(lab, COMPLETED, { kind: 'stepPassed', stepIndex: 0 }).state).toBe('completed');
  });

  it('counts two fixes of one step once', () => {
    const progress = { ...STARTED, fixedStepIndexes: [2] };
    expect(applyProgressEvent(lab, progress, { kind: 'stepFixed', stepIndex: 2 }).fixedStepIndexes).toEqual([
      2,
    ]);
  });
});

describe('findNextLab', () => {
  it('offers the first Lab to a new learner', () => {
    expect(findNextLab({}, LABS)?.id).toBe('first-function');
  });

  it('offers the Lab that was worked on last', () => {
    expect(findNextLab({ building: STARTED, tags: { ...STARTED, updatedAt: 2 } }, LABS)?.id).toBe('tags');
  });

  it('offers the Lab after the one just finished', () => {
    expect(findNextLab({ building: COMPLETED }, LABS)?.id).toBe('selectors');
  });

  it('returns to a skipped Lab after the last one', () => {
    expect(findNextLab({ minigame: COMPLETED }, LABS)?.id).toBe('first-function');
  });
});

it('summarizes each started Lab with its hints and fixes', () => {
  const table = { building: { ...STARTED, hintsUsed: 3, fixedStepIndexes: [1] } };
  expect(formatProgressSummary(i18n, table, ' Ada ').split('\n')).toEqual([
    'My progress in Command Editor',
    'Ada',
    '',
    'Labs · 0 of 10',
    '• Build with fill',
    '  Lab 3 · Step 3 of 6 · 3 hints, 1 fix',
    '',
    expect.stringContaining('Drills · 0 of '),
  ]);
});

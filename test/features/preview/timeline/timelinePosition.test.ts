import {
  advancePlayback,
  advanceStep,
  advanceTicks,
  isFinished,
  seekToStep,
} from '../../../../src/features/preview/timeline/timelinePosition';

const finishedRun = { stepCount: 10, hasPendingWork: false };
const tickingRun = { stepCount: 10, hasPendingWork: true };
const start = { tickCount: 0, stepLimit: 0 };
const end = { tickCount: 0, stepLimit: undefined };

it('removes the step limit on a seek to the last step', () => {
  expect(seekToStep(start, finishedRun, 10).stepLimit).toBeUndefined();
});

it('advances by one step', () => {
  expect(advanceStep({ tickCount: 0, stepLimit: 4 }, finishedRun)).toEqual({ tickCount: 0, stepLimit: 5 });
});

it('steps from the end of a finished run to the first step', () => {
  expect(advanceStep(end, finishedRun)).toEqual({ tickCount: 0, stepLimit: 1 });
});

it('steps into the next tick when work is pending', () => {
  expect(advanceStep(end, tickingRun)).toEqual({ tickCount: 1, stepLimit: 11 });
});

it('replays a short run at three steps per second', () => {
  expect(advancePlayback(start, finishedRun, 1000).stepLimit).toBe(3);
});

it('replays an eighth of a long run per second', () => {
  expect(advancePlayback(start, { ...finishedRun, stepCount: 8000 }, 1000).stepLimit).toBe(1000);
});

it('plays 20 ticks per second after the last step', () => {
  expect(advancePlayback(end, tickingRun, 1000).tickCount).toBe(20);
});

it('finishes at the tick limit although work is pending', () => {
  expect(isFinished(advanceTicks(end, 1_000_000), tickingRun)).toBe(true);
});

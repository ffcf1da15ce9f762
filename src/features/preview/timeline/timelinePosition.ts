import { TICKS_PER_SECOND } from '../../../core/catalog/gameLimits';

export interface TimelinePosition {
  /** The ticks that follow the entry function. */
  readonly tickCount: number;
  /** The number of steps shown. Undefined at the end of the run. */
  readonly stepLimit: number | undefined;
}

/** The whole run at the position's `tickCount`. */
export interface RunSummary {
  readonly stepCount: number;
  readonly hasPendingWork: boolean;
}

/** Five minutes of game time. Each move simulates from the start, so later ticks would be slow. */
const MAX_TICK_COUNT = 6000;

const MIN_STEPS_PER_SECOND = 3;
const MAX_REPLAY_SECONDS = 8;

export function seekToStep(position: TimelinePosition, run: RunSummary, stepLimit: number): TimelinePosition {
  return { ...position, stepLimit: stepLimit < run.stepCount ? stepLimit : undefined };
}

export function advanceTicks({ tickCount }: TimelinePosition, addedTickCount: number): TimelinePosition {
  return { tickCount: Math.min(MAX_TICK_COUNT, tickCount + addedTickCount), stepLimit: undefined };
}

export function canAdvanceTicks(position: TimelinePosition, run: RunSummary): boolean {
  return run.hasPendingWork && position.tickCount < MAX_TICK_COUNT;
}

export function isFinished(position: TimelinePosition, run: RunSummary): boolean {
  return (position.stepLimit ?? Infinity) >= run.stepCount && !canAdvanceTicks(position, run);
}

/** Moves to the next step, which can lie in the next tick. A finished run starts again. */
export function advanceStep(position: TimelinePosition, run: RunSummary): TimelinePosition {
  const { tickCount, stepLimit = run.stepCount } = position;
  if (stepLimit < run.stepCount) return { tickCount, stepLimit: stepLimit + 1 };
  if (canAdvanceTicks(position, run)) return { tickCount: tickCount + 1, stepLimit: run.stepCount + 1 };
  return { tickCount, stepLimit: 1 };
}

/** Playback replays the steps that have run, and then adds ticks at the speed of the game. */
export function advancePlayback(
  position: TimelinePosition,
  run: RunSummary,
  elapsedMs: number,
): TimelinePosition {
  const moveCount = Math.max(1, Math.round(elapsedMs / getMoveDurationMs(position, run)));
  if (position.stepLimit === undefined) return advanceTicks(position, moveCount);
  return seekToStep(position, run, position.stepLimit + moveCount);
}

/** Returns how long playback spends on one step or, at the end of the run, on one tick. */
export function getMoveDurationMs(position: TimelinePosition, run: RunSummary): number {
  if (position.stepLimit === undefined) return 1000 / TICKS_PER_SECOND;
  return 1000 / Math.max(MIN_STEPS_PER_SECOND, run.stepCount / MAX_REPLAY_SECONDS);
}

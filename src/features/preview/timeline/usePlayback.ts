import { useEffect, useState } from 'react';
import { advancePlayback, getMoveDurationMs, isFinished, seekToStep } from './timelinePosition';
import type { Timeline } from './useTimeline';

export interface Playback {
  readonly isPlaying: boolean;
  readonly startPlayback: () => void;
  readonly pausePlayback: () => void;
}

/** A frame slower than this slows playback down instead of skipping further ahead. */
const MAX_FRAME_DURATION_MS = 1000;

/** Advances `timeline` in real time. It waits while `isBusy`, so that every position it sets is drawn. */
export function usePlayback({ position, setPosition, run }: Timeline, isBusy: boolean): Playback {
  /** Undefined while paused. */
  const [lastMoveTime, setLastMoveTime] = useState<number>();
  if (lastMoveTime !== undefined && !isBusy && isFinished(position, run)) setLastMoveTime(undefined);

  useEffect(() => {
    if (lastMoveTime === undefined || isBusy) return;
    const delayMs = lastMoveTime + getMoveDurationMs(position, run) - Date.now();
    const timer = setTimeout(
      () => {
        setPosition(
          advancePlayback(position, run, Math.min(MAX_FRAME_DURATION_MS, Date.now() - lastMoveTime)),
        );
        setLastMoveTime(Date.now());
      },
      Math.max(0, delayMs),
    );
    return () => clearTimeout(timer);
  }, [lastMoveTime, isBusy, position, run, setPosition]);

  function startPlayback(): void {
    if (isFinished(position, run)) setPosition(seekToStep(position, run, 0));
    setLastMoveTime(Date.now());
  }

  return {
    isPlaying: lastMoveTime !== undefined,
    startPlayback,
    pausePlayback: () => setLastMoveTime(undefined),
  };
}

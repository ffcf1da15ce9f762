import { useMemo, useState } from 'react';
import { getStagingTickCount } from '../../../core/builders/output/getStagingTickCount';
import type { PackSource } from '../../../core/pack/packSource';
import { InstructionCache, type SimulationResult } from '../../../core/simulator';
import type { TaskState } from '../../../ui';
import { useSimulation } from '../simulation/useSimulation';
import type { RunSummary, TimelinePosition } from './timelinePosition';

/** `result` is the state of the game at `position`. */
export interface Timeline extends TaskState<SimulationResult> {
  /** The state after the last step. */
  readonly finalResult: SimulationResult | undefined;
  readonly run: RunSummary;
  readonly position: TimelinePosition;
  readonly setPosition: (position: TimelinePosition) => void;
}

/** The simulator is deterministic, so an earlier position is a second run that stops sooner. */
export function useTimeline(
  source: PackSource,
  entryFunction: string,
  requestedTickCount?: number,
): Timeline {
  const initialTickCount = useMemo(
    () => requestedTickCount ?? getStagingTickCount(source, entryFunction),
    [requestedTickCount, source, entryFunction],
  );
  const [position, setPosition] = useState<TimelinePosition>({
    tickCount: initialTickCount,
    stepLimit: undefined,
  });
  const { tickCount, stepLimit } = position;

  // An edit moves to the last step, where its effect shows. Another function also starts at its first tick.
  const [previousInput, setPreviousInput] = useState({ source, entryFunction, initialTickCount });
  const isSameRun =
    entryFunction === previousInput.entryFunction && initialTickCount === previousInput.initialTickCount;
  if (!isSameRun || source !== previousInput.source) {
    setPreviousInput({ source, entryFunction, initialTickCount });
    setPosition({ tickCount: isSameRun ? tickCount : initialTickCount, stepLimit: undefined });
  }

  const [cache] = useState(() => new InstructionCache());
  const isAtEnd = stepLimit === undefined;
  const fullRun = useSimulation(source, { entryFunction, tickCount, cache });
  const partialRun = useSimulation(isAtEnd ? undefined : source, {
    entryFunction,
    tickCount,
    stepLimit,
    cache,
  });

  const finalResult = fullRun.result;
  const run = useMemo(
    () => ({
      stepCount: finalResult?.steps.length ?? 0,
      hasPendingWork: finalResult?.hasPendingWork ?? false,
    }),
    [finalResult],
  );
  return {
    result: isAtEnd ? finalResult : (partialRun.result ?? finalResult),
    isRunning: fullRun.isRunning || partialRun.isRunning,
    progress: fullRun.progress ?? partialRun.progress,
    finalResult,
    run,
    position,
    setPosition,
  };
}

import { useMemo, useState } from 'react';
import type { PackSource } from '../../../core/pack/packSource';
import {
  InstructionCache,
  simulateFunction,
  type SimulationOptions,
  type SimulationResult,
} from '../../../core/simulator';
import { useTaskWithProgress, type TaskState } from '../../../ui';

/**
 * Simulates `source` in slices, and again whenever it or an option changes. Nothing runs while `source`
 * is undefined. `source` and `options.scene` are compared by identity, so memoize them.
 */
export function useSimulation(
  source: PackSource | undefined,
  options: SimulationOptions,
): TaskState<SimulationResult> {
  const [ownCache] = useState(() => new InstructionCache());
  const { entryFunction, tickCount, seed, stepLimit, scene, cache = ownCache } = options;
  const createTask = useMemo(
    () =>
      source && (() => simulateFunction(source, { entryFunction, tickCount, seed, stepLimit, scene, cache })),
    [source, entryFunction, tickCount, seed, stepLimit, scene, cache],
  );
  return useTaskWithProgress(createTask);
}

import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runTask, type Task } from '../../../core/scheduler';
import { useTaskControl } from '../../../ui';
import type { OpenProject } from '../../storage';

export interface PackPlanner {
  readonly isPlanning: boolean;
  readonly progress: number;
  readonly cancelPlan: () => void;
  /** Plans in slices, and starts again if the pack changes meanwhile, so no plan overwrites a newer edit. */
  readonly runPlan: <Plan>(createTask: () => Task<Plan>, applyPlan: (plan: Plan) => void) => void;
}

export function usePackPlanner(project: OpenProject): PackPlanner {
  const { showBoundary } = useErrorBoundary();
  const [isPlanning, setIsPlanning] = useState(false);
  const { progress, createTaskOptions, cancelTask } = useTaskControl();

  async function planUntilCurrent<Plan>(
    createTask: () => Task<Plan>,
    applyPlan: (plan: Plan) => void,
  ): Promise<void> {
    const { source } = project;
    const outcome = await runTask(createTask(), createTaskOptions());
    if (outcome.kind === 'cancelled') return;
    if (project.source !== source) return planUntilCurrent(createTask, applyPlan);
    applyPlan(outcome.result);
  }

  return {
    isPlanning,
    progress,
    cancelPlan: cancelTask,
    runPlan: (createTask, applyPlan) => {
      if (isPlanning) return;
      setIsPlanning(true);
      planUntilCurrent(createTask, applyPlan).then(() => setIsPlanning(false), showBoundary);
    },
  };
}

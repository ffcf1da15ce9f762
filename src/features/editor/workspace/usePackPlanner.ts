import { useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runTask, type Task } from '../../../core/scheduler';
import type { OpenProject } from '../../storage';

export interface PackPlanner {
  readonly isPlanning: boolean;
  /** Plans in slices, and starts again if the pack changes meanwhile, so no plan overwrites a newer edit. */
  readonly runPlan: <Plan>(createTask: () => Task<Plan>, applyPlan: (plan: Plan) => void) => void;
}

export function usePackPlanner(project: OpenProject): PackPlanner {
  const { showBoundary } = useErrorBoundary();
  const [isPlanning, setIsPlanning] = useState(false);

  async function planUntilCurrent<Plan>(
    createTask: () => Task<Plan>,
    applyPlan: (plan: Plan) => void,
  ): Promise<void> {
    const { source } = project;
    const outcome = await runTask(createTask());
    if (project.source !== source) return planUntilCurrent(createTask, applyPlan);
    if (outcome.kind === 'completed') applyPlan(outcome.result);
  }

  return {
    isPlanning,
    runPlan: (createTask, applyPlan) => {
      if (isPlanning) return;
      setIsPlanning(true);
      planUntilCurrent(createTask, applyPlan).then(() => setIsPlanning(false), showBoundary);
    },
  };
}

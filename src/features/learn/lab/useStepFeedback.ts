import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  checkStep,
  getStep,
  isFixable,
  planStepFix,
  readFunctionText,
  readStepCode,
  repairCode,
  type Difference,
  type StepContext,
} from '../../../core/labs';
import { getFunctionPath } from '../../../core/pack/packPaths';
import type { PackSource } from '../../../core/pack/packSource';
import { runTask, type Task } from '../../../core/scheduler';
import { playHaptic, useTaskControl } from '../../../ui';
import { useRecordEvent } from '../../telemetry';
import { createHintFeedback, type Feedback } from '../hints/feedback';
import { useProgress, useRecordProgress } from '../progress/useProgress';
import type { OpenStep } from './useStepEditor';

export type StepAction = 'check' | 'hint' | 'fix';

export interface StepFeedback {
  readonly feedback: Feedback | undefined;
  /** Every action checks first, so that a correct answer is never hinted at or overwritten. */
  readonly runAction: (action: StepAction) => void;
  readonly undoFix: () => void;
}

interface FeedbackState {
  readonly feedback: Feedback;
  readonly stepIndex: number;
  readonly source: PackSource;
}

export function useStepFeedback({ lab, project, stepIndex }: OpenStep, onFixed: () => void): StepFeedback {
  const { t } = useLingui();
  const { showBoundary } = useErrorBoundary();
  const { createTaskOptions, cancelTask } = useTaskControl();
  const { passedStepCount } = useProgress(lab);
  const recordProgress = useRecordProgress(lab);
  const recordEvent = useRecordEvent();
  const [state, setState] = useState<FeedbackState>();

  // A hint stays while the learner acts on it. A pass or a fix describes one version of the code.
  const isEdited = useSyncExternalStore(project.subscribe, () => project.source !== state?.source);
  const isCurrent = state?.stepIndex === stepIndex && (state.feedback.kind === 'hint' || !isEdited);
  const feedback = isCurrent ? state.feedback : undefined;

  const step = getStep(lab.steps, stepIndex);
  const getContext = (): StepContext => ({ source: project.source, steps: lab.steps, stepIndex });
  const showFeedback = (value: Feedback): void =>
    setState({ feedback: value, stepIndex, source: project.source });

  function startTask<Result>(task: Task<Result>, onCompleted: (result: Result) => void): void {
    cancelTask();
    runTask(task, { signal: createTaskOptions().signal })
      .then((outcome) => outcome.kind === 'completed' && onCompleted(outcome.result))
      .catch(showBoundary);
  }

  const restorePass = useEffectEvent(() => {
    if (stepIndex < passedStepCount)
      startTask(checkStep(getContext()), (difference) => difference ?? showFeedback({ kind: 'passed' }));
  });
  useEffect(() => restorePass(), [stepIndex]);

  function passStep(): void {
    playHaptic('success');
    recordProgress({ kind: 'stepPassed', stepIndex });
    void project.flush();
    showFeedback({ kind: 'passed' });
  }

  function showHint(difference: Difference): void {
    recordProgress({ kind: 'hintShown' });
    showFeedback(createHintFeedback(step, { code: readStepCode(getContext()) ?? '', difference }, feedback));
  }

  function applyFix(code: string): void {
    const previousText = readFunctionText(getContext());
    const fix = planStepFix(getContext(), {
      code,
      title: t(step.title),
      formatAttempt: (line) =>
        t({
          message: `Your try: ${line}`,
          comment: 'A one-line code comment that keeps the command that a learner wrote.',
        }),
    });
    project.applyChanges(fix.changes);
    recordProgress({ kind: 'stepFixed', stepIndex });
    showFeedback({ kind: 'fixed', fix, previousText });
    onFixed();
  }

  function runAction(action: StepAction): void {
    startTask(checkStep(getContext()), (difference) => {
      if (action === 'check') recordEvent({ name: 'lab_step_checked', labId: lab.id, passed: !difference });
      if (difference === undefined) return passStep();
      if (action === 'fix' && isFixable(getContext(), difference))
        return startTask(repairCode(getContext()), applyFix);
      showHint(difference);
    });
  }

  function undoFix(): void {
    if (feedback?.kind !== 'fixed') return;
    project.applyChanges([
      { kind: 'writeText', path: getFunctionPath(step.functionName), text: feedback.previousText },
    ]);
  }

  return { feedback, runAction, undoFix };
}

import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  checkStep,
  getStep,
  isFixable,
  planStepFix,
  planSupportFiles,
  readFunctionText,
  readStepCode,
  repairCode,
  type Difference,
  type StepContext,
} from '../../../core/labs';
import { getFunctionPath } from '../../../core/pack/packPaths';
import type { PackSource } from '../../../core/pack/packSource';
import { runTask, type Task } from '../../../core/scheduler';
import { playHaptic, useIsSlow, useTaskControl } from '../../../ui';
import { useRecordEvent } from '../../telemetry';
import { createHintFeedback, type Feedback } from '../hints/feedback';
import { useProgress, useRecordProgress } from '../progress/useProgress';
import type { OpenStep } from './useStepEditor';

export type StepAction = 'check' | 'hint' | 'fix';

export interface StepFeedback {
  readonly feedback: Feedback | undefined;
  /** The running action, once it has taken long enough to need an indicator. */
  readonly busyAction: StepAction | undefined;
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
  const [runningAction, setRunningAction] = useState<StepAction>();
  const isSlow = useIsSlow(runningAction !== undefined);

  // A hint stays while the learner acts on it. A pass or a fix describes one version of the code.
  const isEdited = useSyncExternalStore(project.subscribe, () => project.source !== state?.source);
  const isCurrent = state?.stepIndex === stepIndex && (state.feedback.kind === 'hint' || !isEdited);
  const feedback = isCurrent ? state.feedback : undefined;

  const step = getStep(lab.steps, stepIndex);
  const getContext = (): StepContext => ({ source: project.source, steps: lab.steps, stepIndex });
  const showFeedback = (value: Feedback): void =>
    setState({ feedback: value, stepIndex, source: project.source });

  /** Starts again when the code changes meanwhile, so that a result always describes the current code. */
  function startTask<Result>(
    createTask: (context: StepContext) => Task<Result>,
    action: StepAction | undefined,
    onCompleted: (result: Result) => void,
  ): void {
    const context = getContext();
    cancelTask();
    setRunningAction(action);
    runTask(createTask(context), { signal: createTaskOptions().signal })
      .then((outcome) => {
        if (outcome.kind === 'cancelled') return;
        if (project.source !== context.source) return startTask(createTask, action, onCompleted);
        setRunningAction(undefined);
        onCompleted(outcome.result);
      })
      .catch(showBoundary);
  }

  const restorePass = useEffectEvent(() => {
    if (stepIndex < passedStepCount)
      startTask(checkStep, undefined, (difference) => difference ?? showFeedback({ kind: 'passed' }));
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
    // Correct lines would also pass in a pack whose tick.json no longer runs them.
    const supportChanges = planSupportFiles(getContext());
    if (supportChanges.length > 0) project.applyChanges(supportChanges);
    startTask(checkStep, action, (difference) => {
      if (action === 'check') recordEvent({ name: 'lab_step_checked', labId: lab.id, passed: !difference });
      if (difference === undefined) return passStep();
      if (action === 'fix' && isFixable(getContext(), difference))
        return startTask(repairCode, action, applyFix);
      showHint(difference);
    });
  }

  function undoFix(): void {
    if (feedback?.kind !== 'fixed') return;
    project.applyChanges([
      { kind: 'writeText', path: getFunctionPath(step.functionName), text: feedback.previousText },
    ]);
  }

  return { feedback, busyAction: isSlow ? runningAction : undefined, runAction, undoFix };
}

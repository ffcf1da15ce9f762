import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, useSyncExternalStore, type RefObject } from 'react';
import { findStepSection, getStep, planStepSetup, type Section } from '../../../core/labs';
import { getFunctionPath } from '../../../core/pack/packPaths';
import type { CodePaneHandle, CodePaneProps } from '../../editor';
import type { OpenProject } from '../../storage';
import type { Lab } from '../content/Lab';

export interface OpenStep {
  readonly lab: Lab;
  readonly project: OpenProject;
  readonly stepIndex: number;
}

export interface StepEditor extends Pick<CodePaneProps, 'path' | 'targetLines'> {
  readonly showFile: (path: string) => void;
  readonly showLine: (path: string, line: number) => void;
  readonly showStepLines: () => void;
}

/** Adds the step's lines to the pack when it lacks them, and keeps the code pane on them. */
export function useStepEditor(openStep: OpenStep, paneRef: RefObject<CodePaneHandle | null>): StepEditor {
  const { lab, project, stepIndex } = openStep;
  const { t } = useLingui();
  const step = getStep(lab.steps, stepIndex);
  const title = t(step.title);
  const stepPath = getFunctionPath(step.functionName);
  const [selection, setSelection] = useState({ stepIndex, path: stepPath });
  const path = selection.stepIndex === stepIndex ? selection.path : stepPath;

  const start = useSyncExternalStore(project.subscribe, () => findSection(openStep)?.start);
  const end = useSyncExternalStore(project.subscribe, () => findSection(openStep)?.end);

  useEffect(() => {
    const changes = planStepSetup({ source: project.source, steps: lab.steps, stepIndex }, title);
    if (changes.length > 0) project.applyChanges(changes);
    paneRef.current?.revealLine(stepPath, getLastLine(findSection({ lab, project, stepIndex })));
  }, [lab, project, stepIndex, title, stepPath, paneRef]);

  function showLine(filePath: string, line: number): void {
    setSelection({ stepIndex, path: filePath });
    paneRef.current?.revealLine(filePath, line);
  }

  const hasTarget = path === stepPath && start !== undefined && end !== undefined;
  return {
    path,
    targetLines: hasTarget ? { firstLine: start + 1, lastLine: getLastLine({ start, end }) } : undefined,
    showFile: (filePath) => setSelection({ stepIndex, path: filePath }),
    showLine,
    showStepLines: () => showLine(stepPath, getLastLine(findSection(openStep))),
  };
}

function findSection({ lab, project, stepIndex }: OpenStep): Section | undefined {
  return findStepSection({ source: project.source, steps: lab.steps, stepIndex });
}

/** An empty section ends on the blank line below its heading. */
function getLastLine(section: Section | undefined): number {
  return section ? Math.max(section.start + 1, section.end) : 1;
}

import type { Box } from '../../geometry/box';
import type { SourceLocation, Step } from '../SimulationResult';
import type { SimulationWarning, WarningDetail } from '../SimulationWarning';

type MutableStep = { -readonly [Key in keyof Step]: Step[Key] };

/** Records the steps of a run and their warnings. */
export class Trace {
  readonly steps: MutableStep[] = [];
  private readonly warningByKey = new Map<string, SimulationWarning>();
  /** The line that warnings belong to. After a call returns, it is the calling line again. */
  location: SourceLocation = { path: '', line: 1 };

  beginStep(path: string, line: number, tick: number, callDepth: number): MutableStep {
    const step = { path, line, tick, callDepth, successCount: 0, boxes: undefined };
    this.steps.push(step);
    this.location = step;
    return step;
  }

  getStepIndex(): number {
    return this.steps.length - 1;
  }

  recordBoxes(boxes: readonly Box[]): void {
    const step = this.steps[this.getStepIndex()];
    if (step !== undefined) step.boxes = boxes;
  }

  addWarning(detail: WarningDetail, { path, line }: SourceLocation = this.location): void {
    const key = `${path}:${line}:${detail.code}`;
    if (!this.warningByKey.has(key)) this.warningByKey.set(key, { path, line, ...detail });
  }

  getWarnings(): SimulationWarning[] {
    return [...this.warningByKey.values()];
  }
}

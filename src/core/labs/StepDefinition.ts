import type { Vector3 } from '../geometry/box';
import type { StartingScene } from '../simulator';

/** The code of one step and how it is checked. The goal is whatever `solution` does in each run. */
export interface StepDefinition {
  /** The function that holds the step's lines. Several steps may share one. */
  readonly functionName: string;
  /** The lines that the learner starts from. By default there are none. */
  readonly starter?: string;
  readonly solution: string;
  /** Finished functions that the step adds to the pack, by name. */
  readonly providedFunctions?: Readonly<Record<string, string>>;
  /** Lists `functionName` in tick.json. */
  readonly runsEveryTick?: boolean;
  /** An answer must match the goal in all of them. The first is shown in 3D. Defaults to one in an empty world. */
  readonly runs?: readonly CheckRun[];
  /** The canonical name of a command that the answer must use, such as `teleport`. */
  readonly requiredCommand?: string;
  /** Defaults to `any`, so that learners write messages in their own words. */
  readonly textComparison?: TextComparison;
  /** Also compares the parsed arguments, for an effect that the simulator does not model. */
  readonly comparesArguments?: boolean;
  /** With `comparesArguments`, the commands must also be in the solution's order. */
  readonly comparesOrder?: boolean;
}

export interface CheckRun {
  /** Defaults to the step's `functionName`. */
  readonly entryFunction?: string;
  /** Runs the entry function this far from the player, which tells `@p` from `@s`. */
  readonly entryOffset?: Vector3;
  readonly scene?: StartingScene;
  readonly tickCount?: number;
}

/** `style` compares only § formatting. `exact` also compares words, but not letter case or punctuation. */
export type TextComparison = 'any' | 'style' | 'exact';

export function getStep<Step extends StepDefinition>(steps: readonly Step[], stepIndex: number): Step {
  const step = steps[stepIndex];
  if (step === undefined) throw new RangeError(`stepIndex must be in [0, ${steps.length}), got ${stepIndex}`);
  return step;
}

import type { SimulationResult } from '../../simulator';

/** One run of three packs: without the step, with its solution, and with the learner's code. */
export interface Outcomes<Value = SimulationResult> {
  readonly baseline: Value;
  readonly expected: Value;
  readonly actual: Value;
}

export function mapOutcomes<Input, Output>(
  { baseline, expected, actual }: Outcomes<Input>,
  mapValue: (value: Input) => Output,
): Outcomes<Output> {
  return { baseline: mapValue(baseline), expected: mapValue(expected), actual: mapValue(actual) };
}

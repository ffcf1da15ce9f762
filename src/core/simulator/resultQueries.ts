import type { Vector3 } from '../geometry/box';
import type { SimulationResult, Step } from './SimulationResult';

/** Returns the step, with its file and line, that placed the block at `position`. */
export function findPlacingStep(result: SimulationResult, position: Vector3): Step | undefined {
  return result.steps[result.world.getStepIndex(position)];
}

/** Returns undefined when the objective does not exist or the score is not set. */
export function getScore(
  result: SimulationResult,
  objective: string,
  holderName: string,
): number | undefined {
  return result.objectives.get(objective)?.scores.find((score) => score.holderName === holderName)?.value;
}

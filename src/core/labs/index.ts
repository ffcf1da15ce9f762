export { getDisplayedRunOptions } from './checkRuns';
export { checkStep } from './checkStep';
export { createReferenceSource } from './createReferenceSource';
export type * from './Difference';
export { getSolutionPrefix } from './getSolutionPrefix';
export { listCommandLines } from './sections';
export * from './stepCode';
export * from './StepDefinition';

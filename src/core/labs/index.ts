export { getDisplayedRunOptions } from './checkRuns';
export { checkStep } from './checkStep';
export { createReferenceSource } from './createReferenceSource';
export type * from './Difference';
export { getSolutionPrefix } from './getSolutionPrefix';
export { listStateChanges, type StateChange } from './listStateChanges';
export { listCommandLines, type Section } from './sections';
export * from './stepCode';
export * from './StepDefinition';

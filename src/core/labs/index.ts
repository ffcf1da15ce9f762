export { getDisplayedRunOptions } from './checkRuns';
export { checkStep, isFixable } from './checkStep';
export { listCommandLines } from './codeLines';
export { createReferenceSource } from './createReferenceSource';
export type * from './Difference';
export { getSolutionPrefix } from './getSolutionPrefix';
export { listStateChanges, type StateChange } from './listStateChanges';
export { planStepFix, type StepFix } from './planStepFix';
export { repairCode } from './repairCode';
export type { Section } from './sections';
export {
  findStepSection,
  planStepSetup,
  planSupportFiles,
  readFunctionText,
  readStepCode,
  type StepContext,
} from './stepCode';
export * from './StepDefinition';

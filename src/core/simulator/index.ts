export type * from './entities/Entity';
export * from './previewLimits';
export { findPlacingStep, getScore } from './resultQueries';
export type * from './SimulationOptions';
export type * from './SimulationResult';
export type * from './SimulationWarning';
export { AIR_PALETTE_INDEX, CHUNK_SIZE, getCellIndex, type Chunk } from './world/Chunk';
export { countBlocksById } from './world/countBlocksById';
export { AIR, World } from './world/World';

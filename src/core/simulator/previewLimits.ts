// Limits of the preview, which bound its time and memory. The game's own are in catalog/gameLimits.ts.

/** Counts the blocks present that are not air. */
export const MAX_BLOCK_COUNT = 500_000;

/** A chunk takes 25 KB, however few blocks it holds. */
export const MAX_CHUNK_COUNT = 3_000;

/** The entry function has depth 1. */
export const MAX_CALL_DEPTH = 16;

export const MAX_ENTITY_COUNT = 2_000;

/** Command lines run, over all ticks. */
export const MAX_STEP_COUNT = 500_000;

/** One work unit is about the cost of testing one entity against a selector. */
export const MAX_WORK_UNITS = 30_000_000;

/** The oldest messages are dropped first. */
export const MAX_CHAT_MESSAGE_COUNT = 10_000;

export const MAX_SCHEDULED_CALL_COUNT = 10_000;

/** Branches of one `execute` line that are waiting to run. */
export const MAX_PENDING_BRANCH_COUNT = 50_000;

/** In UTF-16 code units. A longer chat or title message is cut. */
export const MAX_MESSAGE_LENGTH = 4_096;

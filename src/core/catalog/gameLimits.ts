export const MAX_FILL_VOLUME = 32_768;

/** Nested function calls count towards this limit. */
export const MAX_COMMANDS_PER_CALL = 10_000;

/** The lowest and highest block positions of the overworld, inclusive. */
export const MIN_WORLD_Y = -64;
export const MAX_WORLD_Y = 319;

export const TICKS_PER_SECOND = 20;

/** Along x and z. A structure may be as tall as the world. */
export const MAX_STRUCTURE_WIDTH = 64;

export const MAX_TICKING_AREA_CHUNKS = 100;

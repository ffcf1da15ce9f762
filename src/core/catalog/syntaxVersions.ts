import type { GameVersion } from './gameVersion';

/** From this `min_engine_version`, `execute` takes subcommands instead of a target and a position. */
export const NEW_EXECUTE_VERSION: GameVersion = [1, 19, 50];

/** From this `min_engine_version`, blocks take no data value. Items keep theirs. */
export const BLOCK_DATA_REMOVAL_VERSION: GameVersion = [1, 19, 70];

/** From this `min_engine_version`, `summon` takes a rotation before its event. */
export const SUMMON_ROTATION_VERSION: GameVersion = [1, 19, 80];

/** From this `min_engine_version`, block states use `=` instead of `:`. */
export const STATE_EQUALS_VERSION: GameVersion = [1, 20, 10];

import type { Lab } from '../Lab';
import { BUILDING_LAB } from './building';
import { COORDINATES_LAB } from './coordinates';
import { EXECUTE_LAB } from './execute';
import { FIRST_FUNCTION_LAB } from './firstFunction';
import { FUNCTIONS_LAB } from './functions';
import { MINIGAME_LAB } from './minigame';
import { SCOREBOARDS_LAB } from './scoreboards';
import { SELECTORS_LAB } from './selectors';
import { TAGS_LAB } from './tags';
import { TIMERS_LAB } from './timers';

/** In teaching order. */
export const LABS: readonly Lab[] = [
  FIRST_FUNCTION_LAB,
  COORDINATES_LAB,
  BUILDING_LAB,
  SELECTORS_LAB,
  EXECUTE_LAB,
  SCOREBOARDS_LAB,
  TAGS_LAB,
  FUNCTIONS_LAB,
  TIMERS_LAB,
  MINIGAME_LAB,
];

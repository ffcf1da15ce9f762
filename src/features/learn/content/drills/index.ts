import type { Lab } from '../Lab';
import { CLEAR_DRILL } from './clear';
import { CLONE_DRILL } from './clone';
import { EFFECT_DRILL } from './effect';
import { ENCHANT_DRILL } from './enchant';
import { EXECUTE_DRILL } from './execute';
import { FILL_DRILL } from './fill';
import { FUNCTION_DRILL } from './function';
import { GAMEMODE_DRILL } from './gamemode';
import { GAMERULE_DRILL } from './gamerule';
import { GIVE_DRILL } from './give';
import { KILL_DRILL } from './kill';
import { PARTICLE_DRILL } from './particle';
import { PLAYSOUND_DRILL } from './playsound';
import { REPLACEITEM_DRILL } from './replaceitem';
import { RIDE_DRILL } from './ride';
import { SAY_DRILL } from './say';
import { SCOREBOARD_DRILL } from './scoreboard';
import { SETBLOCK_DRILL } from './setblock';
import { SPAWNPOINT_DRILL } from './spawnpoint';
import { SUMMON_DRILL } from './summon';
import { TAG_DRILL } from './tag';
import { TELEPORT_DRILL } from './teleport';
import { TELL_DRILL } from './tell';
import { TELLRAW_DRILL } from './tellraw';
import { TIME_DRILL } from './time';
import { TITLE_DRILL } from './title';
import { WEATHER_DRILL } from './weather';
import { XP_DRILL } from './xp';

/** Ordered by topic: blocks, items, entities, players, the world, messages and effects, then logic. */
export const DRILLS: readonly Lab[] = [
  SETBLOCK_DRILL,
  FILL_DRILL,
  CLONE_DRILL,
  GIVE_DRILL,
  CLEAR_DRILL,
  REPLACEITEM_DRILL,
  ENCHANT_DRILL,
  SUMMON_DRILL,
  TELEPORT_DRILL,
  KILL_DRILL,
  EFFECT_DRILL,
  RIDE_DRILL,
  GAMEMODE_DRILL,
  XP_DRILL,
  SPAWNPOINT_DRILL,
  TIME_DRILL,
  WEATHER_DRILL,
  GAMERULE_DRILL,
  SAY_DRILL,
  TELL_DRILL,
  TITLE_DRILL,
  TELLRAW_DRILL,
  PLAYSOUND_DRILL,
  PARTICLE_DRILL,
  TAG_DRILL,
  SCOREBOARD_DRILL,
  EXECUTE_DRILL,
  FUNCTION_DRILL,
];

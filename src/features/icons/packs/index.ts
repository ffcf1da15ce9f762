import type { IconPack } from '../IconPack';
import { ARCADE } from './arcade';
import { ARMORY } from './armory';
import { CASTLE } from './castle';
import { CIRCUITS } from './circuits';
import { DESERT } from './desert';
import { DINOSAURS } from './dinosaurs';
import { FARM } from './farm';
import { FOOD } from './food';
import { FOREST } from './forest';
import { MAGIC } from './magic';
import { MONSTERS } from './monsters';
import { MUSIC } from './music';
import { OCEAN } from './ocean';
import { PETS } from './pets';
import { PIRATES } from './pirates';
import { ROBOTS } from './robots';
import { SCIENCE } from './science';
import { SPACE } from './space';
import { SPORTS } from './sports';
import { STARTER } from './starter';
import { SWEETS } from './sweets';
import { TOOLS } from './tools';
import { TREASURE } from './treasure';
import { VEHICLES } from './vehicles';
import { WEATHER } from './weather';
import { WINTER } from './winter';

/** In the store's order. */
export const ICON_PACKS: readonly IconPack[] = [
  STARTER,
  TOOLS,
  ARMORY,
  TREASURE,
  MAGIC,
  CASTLE,
  PIRATES,
  SPACE,
  ROBOTS,
  CIRCUITS,
  VEHICLES,
  FARM,
  PETS,
  OCEAN,
  FOREST,
  DESERT,
  WINTER,
  WEATHER,
  DINOSAURS,
  MONSTERS,
  FOOD,
  SWEETS,
  MUSIC,
  SPORTS,
  SCIENCE,
  ARCADE,
];

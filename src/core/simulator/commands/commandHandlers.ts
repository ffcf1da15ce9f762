import type { CommandHandler } from '../execution/CommandContext';
import { runMe, runSay, runTell, runTellRaw } from './chat';
import { runClear } from './clear';
import { runClone } from './clone';
import { runDifficulty } from './difficulty';
import { runEffect } from './effect';
import { runFill } from './fill';
import { runGameMode } from './gamemode';
import { runDayLock, runGameRule } from './gamerule';
import { runGive } from './give';
import { runKill } from './kill';
import { runReplaceItem } from './replaceitem';
import { runSchedule } from './schedule';
import { runScoreboard } from './scoreboard';
import { runSetBlock } from './setblock';
import { runSummon } from './summon';
import { runTag } from './tag';
import { runTeleport } from './teleport';
import { runTestFor, runTestForBlock, runTestForBlocks } from './testfor';
import { runTickingArea } from './tickingarea';
import { runTime } from './time';
import { runTitle } from './title';
import { runToggleDownfall, runWeather } from './weather';
import { runXp } from './xp';

/** By canonical command name. `execute` and `function` are control flow, and are in ../execution. */
export const COMMAND_HANDLERS: ReadonlyMap<string, CommandHandler> = new Map<string, CommandHandler>([
  ['clear', runClear],
  ['clone', runClone],
  ['daylock', runDayLock],
  ['difficulty', runDifficulty],
  ['effect', runEffect],
  ['fill', runFill],
  ['gamemode', runGameMode],
  ['gamerule', runGameRule],
  ['give', runGive],
  ['kill', runKill],
  ['me', runMe],
  ['replaceitem', runReplaceItem],
  ['say', runSay],
  ['schedule', runSchedule],
  ['scoreboard', runScoreboard],
  ['setblock', runSetBlock],
  ['summon', runSummon],
  ['tag', runTag],
  ['teleport', runTeleport],
  ['tell', runTell],
  ['tellraw', runTellRaw],
  ['testfor', runTestFor],
  ['testforblock', runTestForBlock],
  ['testforblocks', runTestForBlocks],
  ['tickingarea', runTickingArea],
  ['time', runTime],
  ['title', runTitle],
  ['titleraw', runTitle],
  ['toggledownfall', runToggleDownfall],
  ['weather', runWeather],
  ['xp', runXp],
]);

import type { Block } from '../catalog/block';
import type { Vector3 } from '../geometry/box';
import type { GameMode, Rotation } from './entities/Entity';
import type { InstructionCache } from './execution/InstructionCache';
import type { Weather } from './SimulationResult';

export interface SimulationOptions {
  /** A function name such as `cottage/roof`. The player runs it at tick 0. */
  readonly entryFunction: string;
  /** Where the entry function runs, relative to the player, as after `execute as` without `at`. */
  readonly entryOffset?: Vector3;
  /** How many ticks follow the entry function. Defaults to 0. */
  readonly tickCount?: number;
  /** Seeds `@r` and `scoreboard players random`. */
  readonly seed?: number;
  /** Stops the run after this many steps, for scrubbing. */
  readonly stepLimit?: number;
  readonly scene?: StartingScene;
  /** Pass the same cache to successive runs, so that only edited lines are parsed again. */
  readonly cache?: InstructionCache;
}

/** What the world holds before the entry function runs. */
export interface StartingScene {
  /** Overrides for the player who runs the entry function. */
  readonly player?: Omit<SceneEntity, 'type'>;
  /** Further players have the type `player`. */
  readonly entities?: readonly SceneEntity[];
  readonly blocks?: readonly SceneBlocks[];
  /** Objectives to create, each with its scores by player name, entity name or fake player. */
  readonly scores?: Readonly<Record<string, Readonly<Record<string, number>>>>;
  readonly timeOfDay?: number;
  readonly weather?: Weather;
}

export interface SceneEntity {
  readonly type: string;
  readonly name?: string;
  /** A block position: the entity stands in the middle of it. Defaults to 0,0,0. */
  readonly position?: Vector3;
  readonly rotation?: Rotation;
  readonly tags?: readonly string[];
  /** Item counts by identifier. */
  readonly items?: Readonly<Record<string, number>>;
  /** Players default to survival. */
  readonly gameMode?: GameMode;
  readonly level?: number;
}

/** One block at `from`, or the box from `from` to `to`. */
export interface SceneBlocks {
  readonly id: string;
  readonly states?: Block['states'];
  readonly from: Vector3;
  readonly to?: Vector3;
}

import type { Box, Vector3 } from '../geometry/box';
import type { Entity, ItemStack } from './entities/Entity';
import type { SimulationWarning } from './SimulationWarning';
import type { World } from './world/World';

/** The state of the game when a run ended. Text keeps its § formatting codes. */
export interface SimulationResult {
  /** The overworld. Its `blockCount` leaves out air. */
  readonly world: World;
  /** Undefined when there are no blocks. */
  readonly bounds: Box | undefined;
  /** Whether blocks were left out because of a limit of the preview. */
  readonly isCapped: boolean;
  readonly containers: readonly Container[];

  /** The player who ran the entry function. Also the first of `entities`. */
  readonly player: Entity;
  readonly entities: readonly Entity[];

  /** By objective name. */
  readonly objectives: ReadonlyMap<string, ObjectiveScores>;
  /** The displayed objective, with its scores in display order. */
  readonly sidebar: ObjectiveScores | undefined;

  readonly chat: readonly ChatMessage[];
  /** Every title, subtitle and action bar text that was sent, oldest first. */
  readonly titles: readonly TitleMessage[];
  /** What `player` sees at the last tick. Expired and cleared text is absent. */
  readonly screenText: Readonly<Partial<Record<TitleLocation, string>>>;

  /** In ticks, from 0 (sunrise) to 23,999. */
  readonly timeOfDay: number;
  readonly weather: Weather;
  readonly difficulty: Difficulty;
  /** The rules that commands set, by lower-case name. */
  readonly gameRules: ReadonlyMap<string, GameRuleValue>;
  readonly tickingAreas: readonly TickingArea[];

  /** One step per command line that ran, in order. */
  readonly steps: readonly Step[];
  /** The last tick that began. The entry function runs at tick 0. */
  readonly tick: number;
  /** Whether another tick would run a function, from tick.json or `schedule`. */
  readonly hasPendingWork: boolean;
  /** At most one for each line and code. */
  readonly warnings: readonly SimulationWarning[];
}

export interface SourceLocation {
  /** From the pack's root, such as `functions/main.mcfunction`. */
  readonly path: string;
  /** Starts at 1. */
  readonly line: number;
}

export interface Step extends SourceLocation {
  readonly tick: number;
  /** 1 in the entry function, a tick function or a scheduled function. */
  readonly callDepth: number;
  /** 0 when the command failed, its condition was false or the preview does not run it. */
  readonly successCount: number;
  /** The region of a setblock or fill, or the source and destination of a clone. */
  readonly boxes: readonly Box[] | undefined;
}

/** A block that holds at least one item. */
export interface Container {
  readonly position: Vector3;
  readonly slots: ReadonlyMap<number, ItemStack>;
}

export interface ObjectiveScores {
  readonly name: string;
  readonly displayName: string;
  readonly scores: readonly Score[];
}

export interface Score {
  /** A player's or fake player's name, an entity's name tag, or else `type#id`. */
  readonly holderName: string;
  /** Undefined for a fake player. */
  readonly entityId: number | undefined;
  readonly value: number;
}

interface Message {
  readonly text: string;
  readonly recipientNames: readonly string[];
  readonly tick: number;
}

export interface ChatMessage extends Message {
  readonly kind: 'say' | 'me' | 'tell' | 'tellraw';
  /** Undefined when the server ran the command. Not part of `text`. */
  readonly senderName: string | undefined;
}

export interface TitleMessage extends Message {
  readonly location: TitleLocation;
}

export interface TickingArea {
  readonly name: string;
  /** Covers whole chunk columns. */
  readonly box: Box;
}

export type TitleLocation = 'title' | 'subtitle' | 'actionbar';
export type Weather = 'clear' | 'rain' | 'thunder';
export type Difficulty = 'peaceful' | 'easy' | 'normal' | 'hard';
export type GameRuleValue = boolean | number | string;

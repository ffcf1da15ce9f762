import type { z } from 'zod';
import type { GameVersion } from '../catalog/gameVersion';
import type { Task } from '../scheduler';
import type { BuildComment } from './BuildComment';

export type BuilderKind = 'house' | 'chest' | 'demolition' | 'image';

/** Turns the values of a form into functions. `Parameters` is plain JSON, because each run is saved. */
export interface Builder<Parameters> {
  readonly kind: BuilderKind;
  readonly schema: z.ZodType<Parameters, Parameters>;
  readonly defaultParameters: Parameters;
  /** `parameters` must satisfy `schema`. */
  generateProgram(parameters: Parameters, context: BuildContext): Task<BuildProgram>;
}

export interface BuildContext {
  /** Unique within the pack, such as `castle/house`. It is also the directory of the helper functions. */
  readonly buildName: string;
  /** The prefix of generated entity names, objectives and ticking areas. */
  readonly namespace: string;
  /** The commands that the function receiving `entryText` already runs. Defaults to 0. */
  readonly existingCommandCount?: number;
  /** Translates a comment. Without it, the output has no comments. */
  readonly describeComment?: (comment: BuildComment) => string;
}

export interface BuildProgram {
  /** The commands that start the build, relative to the player who runs them. */
  readonly entryText: string;
  /** Keyed by function name. */
  readonly helperTexts: ReadonlyMap<string, string>;
  /** The helper that tick.json must list. */
  readonly tickFunction: string | undefined;
  /** The ticks until every block is placed, once the chunks are loaded. */
  readonly tickCount: number;
  /** The command lines of all functions. */
  readonly commandCount: number;
  /** Set when the commands need a later release than DEFAULT_ENGINE_VERSION. */
  readonly minEngineVersion?: GameVersion;
}

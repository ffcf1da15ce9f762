import type { GameVersion } from './gameVersion';

/** A command as it is written in ./commands. docs/catalog.md describes the syntax notation. */
export interface CommandDefinition {
  readonly name: string;
  readonly aliases?: readonly string[];
  readonly permissionLevel: number;
  readonly since?: GameVersion;
  readonly isEducationOnly?: boolean;
  /** The syntax after the command name. */
  readonly overloads: readonly (string | VersionedOverloadDefinition)[];
}

/** An overload that only some values of `min_engine_version` select. */
export interface VersionedOverloadDefinition {
  readonly syntax: string;
  readonly addedIn?: GameVersion;
  readonly removedIn?: GameVersion;
}

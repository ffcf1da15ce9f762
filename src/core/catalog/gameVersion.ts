export type GameVersion = readonly [major: number, minor: number, patch: number];

/** The `min_engine_version` of a new pack. */
export const DEFAULT_ENGINE_VERSION: GameVersion = [1, 21, 0];

/** Returns a negative number when `first` is older than `second`, and 0 when they are equal. */
export function compareVersions(first: GameVersion, second: GameVersion): number {
  return first[0] - second[0] || first[1] - second[1] || first[2] - second[2];
}

export function formatVersion(version: GameVersion): string {
  return version.join('.');
}

import { compareVersions, DEFAULT_ENGINE_VERSION, type GameVersion } from '../catalog';
import { changeManifest } from '../pack/editManifest';
import type { FileChange, PackFiles } from '../pack/packFiles';
import type { PackSource } from '../pack/packSource';
import type { Task } from '../scheduler';
import { hasError } from './diagnostic';
import { upgradeLine } from './fixes/upgradeLine';
import { analyzeLine } from './validation/analyzeLine';

export interface PackUpdatePlan {
  /** The lowest version with the current syntax and with everything that the pack uses. */
  readonly engineVersion: GameVersion;
  /** What to show before the update is applied. */
  readonly lineChanges: readonly LineChange[];
  /** The new text of each changed function. */
  readonly fileChanges: readonly FileChange[];
  /** The number of lines that will still have an error. */
  readonly remainingErrorCount: number;
}

export interface LineChange {
  readonly path: string;
  /** Starts at 1. */
  readonly line: number;
  readonly before: string;
  readonly after: string;
}

/** Works out how to move a pack to the current syntax. Changes nothing. */
export function* planPackUpdate(source: PackSource): Task<PackUpdatePlan> {
  const lineChanges: LineChange[] = [];
  const fileChanges: FileChange[] = [];
  let engineVersion = getLaterVersion(source.engineVersion, DEFAULT_ENGINE_VERSION);
  let remainingErrorCount = 0;

  for (const [fileIndex, { path, text }] of [...source.functions.values()].entries()) {
    const lineTexts = text.split('\n');
    const previousChangeCount = lineChanges.length;
    for (const [lineIndex, before] of lineTexts.entries()) {
      const after = upgradeLine(before, source.engineVersion, engineVersion);
      if (after !== before) lineChanges.push({ path, line: lineIndex + 1, before, after });
      lineTexts[lineIndex] = after;

      const { diagnostics } = analyzeLine(after, engineVersion);
      if (hasError(diagnostics)) remainingErrorCount++;
      for (const diagnostic of diagnostics) {
        if (diagnostic.code === 'newFeature')
          engineVersion = getLaterVersion(engineVersion, diagnostic.version);
      }
      yield (fileIndex + lineIndex / lineTexts.length) / source.functions.size;
    }
    if (lineChanges.length > previousChangeCount)
      fileChanges.push({ kind: 'writeText', path, text: lineTexts.join('\n') });
  }
  return { engineVersion, lineChanges, fileChanges, remainingErrorCount };
}

/**
 * Returns the changes that apply `plan`, the manifest's included. Returns none when the manifest is unreadable,
 * because the new syntax does not load under the old version.
 */
export function getPackUpdateChanges(plan: PackUpdatePlan, files: PackFiles): FileChange[] {
  const manifestChanges = changeManifest(files, () => ({ minEngineVersion: plan.engineVersion }));
  return manifestChanges.length === 0 ? [] : [...plan.fileChanges, ...manifestChanges];
}

function getLaterVersion(first: GameVersion, second: GameVersion): GameVersion {
  return compareVersions(first, second) >= 0 ? first : second;
}

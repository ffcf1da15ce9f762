import { str as computeChecksum } from 'crc-32';
import { createTextChanges, type PackReader } from '../../editing/PackReader';
import type { FileChange } from '../../pack/packFiles';
import { getFunctionPath, MANIFEST_PATH, TICK_JSON_PATH } from '../../pack/packPaths';
import type { BuildProgram } from '../Builder';
import { readSection, writeSection } from './buildSections';
import { planManifestChanges, planTickJsonChanges } from './packSettings';

/** The CRC-32 of each text that a run wrote, by file path. For the entry function it covers the section only. */
export type Checksums = Readonly<Record<string, number>>;

export interface BuildTarget {
  readonly buildName: string;
  /** The new or existing function that receives the entry commands. */
  readonly functionName: string;
  /** From the run that this one replaces. */
  readonly previousChecksums?: Checksums;
}

export interface BuildChanges {
  readonly kind: 'planned';
  readonly changes: readonly FileChange[];
  /** The files in which `changes` would discard text that no builder wrote. Ask the user first. */
  readonly editedPaths: readonly string[];
  readonly checksums: Checksums;
}

export type BuildChangesResult = BuildChanges | { readonly kind: 'invalidFile'; readonly path: string };

/** Works out how to write `program` into the pack. Changes nothing. */
export function planBuildChanges(
  pack: PackReader,
  program: BuildProgram,
  { buildName, functionName, previousChecksums = {} }: BuildTarget,
): BuildChangesResult {
  const tickChanges = planTickJsonChanges(pack, program, buildName);
  if (!tickChanges) return { kind: 'invalidFile', path: TICK_JSON_PATH };
  const manifestChanges = planManifestChanges(pack, program);
  if (!manifestChanges) return { kind: 'invalidFile', path: MANIFEST_PATH };

  const entryPath = pack.source.functions.get(functionName)?.path ?? getFunctionPath(functionName);
  const entryFileText = pack.readText(entryPath) ?? '';
  const helperTexts = new Map([...program.helperTexts].map(([name, text]) => [getFunctionPath(name), text]));
  const obsoletePaths = [...pack.source.functions]
    .filter(([name, { path }]) => name.startsWith(`${buildName}/`) && path in previousChecksums)
    .map(([, { path }]) => path)
    .filter((path) => path !== entryPath && !helperTexts.has(path));

  // Compared by value alone, because the entry function may have been renamed since.
  const knownChecksums = new Set(Object.values(previousChecksums));
  const editedPaths = [entryPath, ...helperTexts.keys(), ...obsoletePaths].filter((path) => {
    const replacedText = path === entryPath ? readSection(entryFileText, buildName) : pack.readText(path);
    return replacedText !== undefined && !knownChecksums.has(computeChecksum(replacedText));
  });

  const generatedTexts = [[entryPath, program.entryText] as const, ...helperTexts];
  return {
    kind: 'planned',
    changes: [
      { kind: 'writeText', path: entryPath, text: writeSection(entryFileText, buildName, program.entryText) },
      ...createTextChanges(helperTexts),
      ...obsoletePaths.map((path): FileChange => ({ kind: 'delete', path })),
      ...tickChanges,
      ...manifestChanges,
    ],
    editedPaths,
    checksums: Object.fromEntries(generatedTexts.map(([path, text]) => [path, computeChecksum(text)])),
  };
}

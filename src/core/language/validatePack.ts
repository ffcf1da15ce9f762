import type { PackSource, SourceFile } from '../pack/packSource';
import { readTickJson } from '../pack/tickJson';
import { scaleProgress, type Task } from '../scheduler';
import { createError, type Diagnostic } from './diagnostic';
import { createLineContext } from './lineContext';
import { checkCommandLimit } from './validation/checkCommandLimit';
import { ReferenceChecker } from './validation/ReferenceChecker';
import { type AnalyzedFile, ValidationCache } from './validation/ValidationCache';

export type PackDiagnostic = Diagnostic & {
  readonly path: string;
  /** Starts at 1. */
  readonly line: number;
};

const LINES_PER_STEP = 1000;

/**
 * Checks every function and tick.json. Pass the same `cache` to each call for one pack, and only the lines that
 * changed are parsed again. The result is grouped by file, and ordered by line within each.
 */
export function* validatePack(source: PackSource, cache = new ValidationCache()): Task<PackDiagnostic[]> {
  const files = yield* scaleProgress(cache.analyzeFunctions(source), 0, 0.9);
  const limitDiagnostics = yield* checkCommandLimit(files);
  const referenceChecker = new ReferenceChecker(createLineContext(source));

  const diagnosticsByFile: PackDiagnostic[][] = [];
  for (const file of files.values()) {
    diagnosticsByFile.push(yield* collectDiagnostics(file, referenceChecker, limitDiagnostics.get(file)));
  }
  if (source.tickJson) diagnosticsByFile.push(checkTickJson(source.tickJson, referenceChecker));
  return diagnosticsByFile.flat();
}

function* collectDiagnostics(
  { source: { path }, lines }: AnalyzedFile,
  referenceChecker: ReferenceChecker,
  limitDiagnostic: PackDiagnostic | undefined,
): Task<PackDiagnostic[]> {
  const diagnostics: PackDiagnostic[] = [];
  let line = 0;
  for (const analysis of lines) {
    if (line++ % LINES_PER_STEP === 0) yield;
    const lineDiagnostics = referenceChecker.getDiagnostics(analysis);
    if (lineDiagnostics.length > 0) {
      for (const diagnostic of lineDiagnostics) diagnostics.push({ ...diagnostic, path, line });
    }
    if (limitDiagnostic?.line === line) diagnostics.push(limitDiagnostic);
  }
  return diagnostics;
}

function checkTickJson({ path, text }: SourceFile, referenceChecker: ReferenceChecker): PackDiagnostic[] {
  const result = readTickJson(text);
  if (result.kind !== 'parsed') {
    const { line } = result;
    const range = { from: 0, to: text.split('\n')[line - 1]?.length ?? 0 };
    return [{ ...createError(range, { code: 'invalidTickJson' }), path, line }];
  }
  return result.entries.flatMap(({ functionName, line, from, to }) => {
    const diagnostic = referenceChecker.checkReference({ kind: 'function', name: functionName, from, to });
    return diagnostic ? [{ ...diagnostic, path, line }] : [];
  });
}

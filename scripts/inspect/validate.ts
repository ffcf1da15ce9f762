import {
  createLineContext,
  type DiagnosticCode,
  getFixes,
  type Severity,
  validatePack,
} from '../../src/core/language';
import type { PackFiles } from '../../src/core/pack/packFiles';
import { listSourceFiles } from '../../src/core/pack/packSource';
import { readPackSource } from '../../src/core/pack/readPackSource';
import { runTaskSync } from '../../src/core/scheduler';
import { measureRuns } from './measureRuns';

interface ValidationReport {
  readonly elapsedMs: number;
  readonly diagnostics: readonly {
    readonly path: string;
    readonly line: number;
    readonly severity: Severity;
    readonly code: DiagnosticCode;
    /** The line's text after each fix. */
    readonly fixes: readonly string[];
  }[];
}

export function inspectValidation(files: PackFiles, { runCount }: { runCount?: number }): ValidationReport {
  const source = readPackSource(files);
  const { result, elapsedMs } = measureRuns(() => runTaskSync(validatePack(source)), runCount);

  const context = createLineContext(source);
  const sourceFiles = listSourceFiles(source);
  const linesByPath = new Map(sourceFiles.map(({ path, text }) => [path, text.split('\n')]));
  const diagnostics = result.map((diagnostic) => {
    const { path, line, severity, code } = diagnostic;
    const fixes = getFixes(linesByPath.get(path)?.[line - 1] ?? '', diagnostic, context);
    return {
      path,
      line,
      severity,
      code,
      fixes: fixes.flatMap((fix) => (fix.kind === 'replaceLine' ? [fix.text] : [])),
    };
  });
  return { elapsedMs, diagnostics };
}

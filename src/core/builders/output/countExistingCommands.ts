import type { PackSource } from '../../pack/packSource';
import type { Task } from '../../scheduler';
import { simulateFunction } from '../../simulator';
import { writeSection } from './buildSections';
import type { BuildTarget } from './planBuildChanges';

/** Counts the commands that the target function runs apart from the build's own, nested calls included. */
export function* countExistingCommands(
  source: PackSource,
  { buildName, functionName }: BuildTarget,
): Task<number> {
  const file = source.functions.get(functionName);
  if (!file) return 0;
  const text = writeSection(file.text, buildName, '');
  const functions = new Map(source.functions).set(functionName, { ...file, text });
  const { steps } = yield* simulateFunction({ ...source, functions }, { entryFunction: functionName });
  return steps.length;
}

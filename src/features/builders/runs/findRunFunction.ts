import { findSectionFunctions } from '../../../core/builders';
import { getFunctionName } from '../../../core/pack/packPaths';
import type { PackSource } from '../../../core/pack/packSource';
import type { BuilderRun } from './BuilderRun';

/** Returns the function that holds the run's commands. It follows a rename, and survives a deletion. */
export function findRunFunction(
  source: PackSource,
  { buildName, outputPath }: Pick<BuilderRun, 'buildName' | 'outputPath'>,
): string {
  const savedName = getFunctionName(outputPath) ?? buildName;
  const currentNames = findSectionFunctions(source, buildName);
  return currentNames.includes(savedName) ? savedName : (currentNames[0] ?? savedName);
}

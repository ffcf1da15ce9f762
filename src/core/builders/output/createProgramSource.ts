import { TICK_JSON_PATH } from '../../pack/packPaths';
import { createPackSource, type PackSource } from '../../pack/packSource';
import type { BuildProgram } from '../Builder';

/** Creates a pack in memory that holds only `program`, started by `entryFunction`. */
export function createProgramSource(
  { entryText, helperTexts, tickFunction }: BuildProgram,
  entryFunction: string,
): PackSource {
  const tickJson =
    tickFunction === undefined
      ? undefined
      : { path: TICK_JSON_PATH, text: JSON.stringify({ values: [tickFunction] }) };
  return createPackSource({ [entryFunction]: entryText, ...Object.fromEntries(helperTexts) }, { tickJson });
}

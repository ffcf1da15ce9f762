import { indexPackSymbols } from '../../../../src/core/language';
import { TICK_JSON_PATH } from '../../../../src/core/pack/packPaths';
import { createPackSource } from '../../../../src/core/pack/packSource';
import { runTaskSync } from '../../../../src/core/scheduler';

export function indexPack(textByFunctionName: Record<string, string>, tickJsonText?: string) {
  const tickJson = tickJsonText === undefined ? undefined : { path: TICK_JSON_PATH, text: tickJsonText };
  const source = createPackSource(textByFunctionName, { tickJson });
  return { source, index: runTaskSync(indexPackSymbols(source)) };
}

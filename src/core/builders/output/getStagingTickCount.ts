import type { PackSource } from '../../pack/packSource';
import { CLEAN_UP_HELPER } from '../emitter/createAnchoredProgram';
import { getHelperFunction } from '../emitter/createProgram';

const BUILD_REFERENCE_PATTERN = /(?:^# region|\bfunction) (\S+)/gm;

/** Returns the ticks that a preview needs to finish the staged builds that a function holds or calls. */
export function getStagingTickCount({ functions }: PackSource, functionName: string): number {
  const text = functions.get(functionName)?.text ?? '';
  let maxStageCount = 0;
  for (const [, buildName = ''] of text.matchAll(BUILD_REFERENCE_PATTERN)) {
    if (!functions.has(getHelperFunction({ buildName }, CLEAN_UP_HELPER))) continue;
    while (functions.has(getHelperFunction({ buildName }, `stage_${maxStageCount + 1}`))) maxStageCount++;
  }
  // A wide build first waits one tick for its chunks.
  return maxStageCount === 0 ? 0 : maxStageCount + 1;
}

import { getBackdrop } from '../../../src/core/art';
import { createPackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';
import { simulateFunction } from '../../../src/core/simulator';
import { buildSceneContent } from '../../../src/features/preview/scene/buildSceneContent';

export function simulateLines(lines: string[]) {
  return runTaskSync(
    simulateFunction(createPackSource({ main: lines.join('\n') }), { entryFunction: 'main' }),
  );
}

export function buildContent(lines: string[], maxY?: number) {
  const result = simulateLines(lines);
  return runTaskSync(buildSceneContent({ result, finalResult: result, backdrop: getBackdrop(1), maxY }));
}

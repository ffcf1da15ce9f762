import type { GameVersion } from '../../../src/core/catalog';
import { TICK_JSON_PATH } from '../../../src/core/pack/packPaths';
import { createPackSource } from '../../../src/core/pack/packSource';
import { runTaskSync } from '../../../src/core/scheduler';
import { countBlocksById, simulateFunction, type SimulationOptions } from '../../../src/core/simulator';
import type { SimulationResult } from '../../../src/core/simulator/SimulationResult';

interface TestOptions extends Partial<SimulationOptions> {
  functions?: Record<string, string>;
  tickFunctions?: string[];
  engineVersion?: GameVersion;
}

type Code = string | string[];

/** Runs `code` as the function `main`. */
export function simulateCode(
  code: Code,
  { functions, tickFunctions, engineVersion = [1, 21, 100], ...options }: TestOptions = {},
) {
  const tickJson = tickFunctions && { path: TICK_JSON_PATH, text: JSON.stringify({ values: tickFunctions }) };
  const source = createPackSource(
    { main: [code].flat().join('\n'), ...functions },
    { tickJson, engineVersion },
  );
  return runTaskSync(simulateFunction(source, { entryFunction: 'main', ...options }));
}

export function getBlockCounts(code: Code, options?: TestOptions) {
  return Object.fromEntries(countBlocksById(simulateCode(code, options).world));
}

export function getWarningCodes(code: Code, options?: TestOptions) {
  return simulateCode(code, options).warnings.map((warning) => warning.code);
}

export function getChatTexts(code: Code, options?: TestOptions) {
  return simulateCode(code, options).chat.map((message) => message.text);
}

export function getLastSuccessCount(code: Code, options?: TestOptions) {
  return simulateCode(code, options).steps.at(-1)?.successCount;
}

/** Returns undefined when the objective does not exist or the score is not set. */
export function getScore(
  result: SimulationResult,
  objective: string,
  holderName: string,
): number | undefined {
  return result.objectives.get(objective)?.scores.find((score) => score.holderName === holderName)?.value;
}

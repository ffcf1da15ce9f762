import { meshWorld } from '../../src/core/mesh';
import type { PackFiles } from '../../src/core/pack/packFiles';
import { readPackSource } from '../../src/core/pack/readPackSource';
import { runTaskSync } from '../../src/core/scheduler';
import {
  countBlocksById,
  simulateFunction,
  type ObjectiveScores,
  type SimulationWarning,
} from '../../src/core/simulator';
import { InspectError } from './InspectError';
import { measureRuns } from './measureRuns';

export interface SimulateOptions {
  readonly entryFunction: string;
  readonly tickCount?: number;
  readonly runCount?: number;
}

export interface SimulationReport {
  readonly simulateMs: number;
  /** The build alone, without the backdrop's ground. */
  readonly meshMs: number;
  readonly blockCounts: Record<string, number>;
  readonly scores: Record<string, Record<string, number>>;
  readonly chatLines: readonly string[];
  readonly warnings: readonly Pick<SimulationWarning, 'path' | 'line' | 'code'>[];
}

export function inspectSimulation(
  files: PackFiles,
  { entryFunction, tickCount, runCount }: SimulateOptions,
): SimulationReport {
  const source = readPackSource(files);
  if (!source.functions.has(entryFunction))
    throw new InspectError({ kind: 'missingFunction', functionName: entryFunction });

  const simulation = measureRuns(
    () => runTaskSync(simulateFunction(source, { entryFunction, tickCount })),
    runCount,
  );
  const { world, objectives, chat, warnings } = simulation.result;
  return {
    simulateMs: simulation.elapsedMs,
    meshMs: measureRuns(() => runTaskSync(meshWorld(world)), runCount).elapsedMs,
    blockCounts: Object.fromEntries(countBlocksById(world)),
    scores: Object.fromEntries(
      [...objectives].map(([name, objective]) => [name, getValueByHolderName(objective)]),
    ),
    chatLines: chat.map(({ text }) => text),
    warnings: warnings.map(({ path, line, code }) => ({ path, line, code })),
  };
}

function getValueByHolderName({ scores }: ObjectiveScores): Record<string, number> {
  return Object.fromEntries(scores.map(({ holderName, value }) => [holderName, value]));
}

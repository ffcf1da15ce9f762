import { addVectors, ZERO_VECTOR } from '../geometry/vector';
import { getFunctionPath } from '../pack/packPaths';
import type { PackSource } from '../pack/packSource';
import type { Task } from '../scheduler';
import { applyStartingScene } from './applyStartingScene';
import { createResult } from './createResult';
import { createEntityContext, createServerContext } from './execution/CommandContext';
import { readTickCalls } from './execution/readTickCalls';
import { runTopLevelCall } from './execution/runTopLevelCall';
import type { SimulationOptions } from './SimulationOptions';
import type { SimulationResult } from './SimulationResult';
import { Simulation } from './state/Simulation';

/** Runs the entry function as the player, then `tickCount` ticks. Equal inputs give equal results. */
export function* simulateFunction(source: PackSource, options: SimulationOptions): Task<SimulationResult> {
  const { entryFunction, entryOffset = ZERO_VECTOR, tickCount = 0, scene = {} } = options;
  const simulation = new Simulation(source, options);
  const player = applyStartingScene(simulation, scene);

  const entryCall = {
    functionName: entryFunction,
    location: { path: getFunctionPath(entryFunction), line: 1 },
  };
  const position = addVectors(player.position, entryOffset);
  yield* runTopLevelCall(entryCall, { ...createEntityContext(simulation, player), position });

  const tickCalls = readTickCalls(simulation);
  const serverContext = createServerContext(simulation);
  while (simulation.tick < tickCount && simulation.canRunStep()) {
    simulation.advanceTick();
    for (const call of tickCalls) yield* runTopLevelCall(call, serverContext);
    for (const call of simulation.schedule.takeDueCalls(simulation.tick))
      yield* runTopLevelCall(call, serverContext);
    yield simulation.tick / tickCount;
  }

  return createResult(simulation, player, tickCalls.length > 0 || simulation.schedule.hasPendingCalls());
}

import type { Entity } from './entities/Entity';
import type { SimulationResult } from './SimulationResult';
import type { Simulation } from './state/Simulation';

export function createResult(
  simulation: Simulation,
  player: Entity,
  hasPendingWork: boolean,
): SimulationResult {
  const { world, scoreboard, messages, environment, trace } = simulation;
  return {
    world,
    bounds: world.getBounds(),
    isCapped: simulation.isCapped,
    containers: simulation.containers.getAll(),
    player,
    entities: simulation.entities.getAll(),
    objectives: scoreboard.getAllScores(),
    sidebar: scoreboard.getSidebarScores(),
    chat: messages.getChat(),
    titles: messages.getTitles(),
    screenText: messages.getScreen(player).getVisibleText(simulation.tick),
    timeOfDay: environment.timeOfDay,
    weather: environment.weather,
    difficulty: environment.difficulty,
    gameRules: environment.gameRules,
    tickingAreas: [...simulation.tickingAreas.values()],
    steps: trace.steps,
    tick: simulation.tick,
    hasPendingWork,
    warnings: trace.getWarnings(),
  };
}

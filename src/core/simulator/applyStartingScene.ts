import { ZERO_VECTOR } from '../geometry/vector';
import { createBox } from '../geometry/box';
import type { Entity } from './entities/Entity';
import { addItems } from './entities/inventory';
import type { SceneEntity, StartingScene } from './SimulationOptions';
import type { Simulation } from './state/Simulation';

export const DEFAULT_PLAYER_NAME = 'Player';

/** Fills an empty simulation with `scene`. Returns the player who runs the entry function. */
export function applyStartingScene(simulation: Simulation, scene: StartingScene): Entity {
  const { world, entities, scoreboard, environment } = simulation;
  const player = addSceneEntity(simulation, { name: DEFAULT_PLAYER_NAME, ...scene.player, type: 'player' });
  for (const sceneEntity of scene.entities ?? []) addSceneEntity(simulation, sceneEntity);

  for (const { id, states = {}, from, to = from } of scene.blocks ?? []) {
    world.fillBox(createBox(from, to), { id, states });
  }

  for (const [objectiveName, valueByHolderName] of Object.entries(scene.scores ?? {})) {
    const objective = scoreboard.addObjective(objectiveName);
    for (const [holderName, value] of Object.entries(valueByHolderName)) {
      const holder = entities.getAll().find((entity) => entity.name === holderName) ?? holderName;
      objective.scores.set(holder, value);
    }
  }

  if (scene.timeOfDay !== undefined) environment.setTime(scene.timeOfDay);
  if (scene.weather !== undefined) environment.weather = scene.weather;
  return player;
}

function addSceneEntity(simulation: Simulation, sceneEntity: SceneEntity): Entity {
  const { type, name, rotation, position = ZERO_VECTOR, tags = [], items = {} } = sceneEntity;
  const centeredPosition = { x: position.x + 0.5, y: position.y, z: position.z + 0.5 };
  const entity = simulation.entities.spawnEntity({ type, name, rotation, position: centeredPosition });
  entity.gameMode = sceneEntity.gameMode ?? entity.gameMode;
  entity.level = sceneEntity.level ?? entity.level;
  for (const tag of tags) entity.tags.add(tag);
  for (const [id, count] of Object.entries(items)) addItems(entity, { id, count, data: 0 });
  return entity;
}

import type { Vector3 } from '../geometry/box';
import { addVectors } from '../geometry/vector';
import { DEFAULT_PLAYER_NAME, type SimulationOptions, type StartingScene } from '../simulator';
import type { StepDefinition } from './StepDefinition';

const SCENE_OFFSET: Vector3 = { x: 160, y: 32, z: -96 };
const FACING_WEST = { yaw: 90, pitch: 0 };

export function listRunOptions({ functionName, runs = [{}] }: StepDefinition): SimulationOptions[] {
  return runs.map((run) => ({ entryFunction: functionName, ...run }));
}

/** The run that the learner sees in 3D. */
export function getDisplayedRunOptions(
  { functionName, runs }: StepDefinition,
  runIndex = 0,
): SimulationOptions {
  return { entryFunction: functionName, ...runs?.[runIndex] };
}

/** Moves everything away from the origin, where `1 2 3` and `~1 ~2 ~3` are the same position. */
export function translateScene(scene: StartingScene = {}): StartingScene {
  return {
    ...scene,
    player: { ...scene.player, position: translatePosition(scene.player?.position) },
    entities: scene.entities?.map((entity) => ({ ...entity, position: translatePosition(entity.position) })),
    blocks: scene.blocks?.map((blocks) => ({
      ...blocks,
      from: translatePosition(blocks.from),
      to: translatePosition(blocks.to ?? blocks.from),
    })),
  };
}

/** Turns the player away from south, where `^1 ^2 ^3` and `~1 ~2 ~3` are the same position. */
export function rotatePlayer(scene: StartingScene = {}): StartingScene {
  return { ...scene, player: { ...scene.player, rotation: FACING_WEST } };
}

/** Renames every player, because an answer that names one would find nobody in the learner's own world. */
export function renamePlayers(scene: StartingScene = {}): StartingScene {
  const { player, entities = [], scores = {} } = scene;
  const playerName = player?.name ?? DEFAULT_PLAYER_NAME;
  const playerNames = [
    playerName,
    ...entities.filter(({ type }) => type === 'player').map(({ name }) => name),
  ];
  const getNewName = (name: string): string => (playerNames.includes(name) ? `${name}2` : name);
  const renameHolders = (values: Readonly<Record<string, number>>): Record<string, number> =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [getNewName(name), value]));
  return {
    ...scene,
    player: { ...player, name: getNewName(playerName) },
    entities: entities.map((entity) => ({ ...entity, name: entity.name && getNewName(entity.name) })),
    scores: Object.fromEntries(Object.entries(scores).map(([name, values]) => [name, renameHolders(values)])),
  };
}

function translatePosition(position: Vector3 | undefined): Vector3 {
  return position ? addVectors(position, SCENE_OFFSET) : SCENE_OFFSET;
}

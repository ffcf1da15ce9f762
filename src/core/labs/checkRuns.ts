import type { Vector3 } from '../geometry/box';
import { addVectors } from '../geometry/vector';
import type { SimulationOptions, StartingScene } from '../simulator';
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

function translatePosition(position: Vector3 | undefined): Vector3 {
  return position ? addVectors(position, SCENE_OFFSET) : SCENE_OFFSET;
}

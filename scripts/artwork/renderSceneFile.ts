import { z } from 'zod';
import { BACKDROPS, CHARACTER_LOOKS, getCharacterLook, type RgbaImage } from '../../src/core/art';
import {
  meshCharacter,
  meshEntityMarker,
  meshWorld,
  renderScene,
  type PlacedMesh,
} from '../../src/core/mesh';
import { EXAMPLE_FUNCTIONS } from '../../src/core/examples';
import { createPackSource } from '../../src/core/pack/packSource';
import { runTaskSync } from '../../src/core/scheduler';
import { simulateFunction } from '../../src/core/simulator';

const SETTING_PATTERN = /^# ([a-z]+): (\S+)\s*$/gm;
const SUPERSAMPLING = 3;

const backdropNames = BACKDROPS.map(({ name }) => name);

const settingsSchema = z.strictObject({
  width: z.coerce.number().int().positive().default(720),
  height: z.coerce.number().int().positive().default(600),
  backdrop: z.enum(backdropNames).optional(),
  ground: z.enum(['none', ...backdropNames]).optional(),
  margin: z.coerce.number().int().nonnegative().default(1),
  padding: z.coerce.number().min(0).max(0.4).optional(),
  character: z.enum(CHARACTER_LOOKS.map(({ name }) => name)).optional(),
});

/** Runs a function file in the simulator and draws the result. docs/artwork.md lists the header's settings. */
export function renderSceneFile(text: string): RgbaImage {
  const settings = settingsSchema.parse(
    Object.fromEntries([...text.matchAll(SETTING_PATTERN)].map((match) => match.slice(1))),
  );
  const { world, player, entities, warnings } = runTaskSync(
    simulateFunction(createPackSource({ ...EXAMPLE_FUNCTIONS, scene: text }), { entryFunction: 'scene' }),
  );
  if (warnings.length > 0)
    throw new Error(`scene must run without warnings, got ${JSON.stringify(warnings)}`);

  const backdrop = BACKDROPS.find(({ name }) => name === settings.backdrop);
  const groundName = settings.ground ?? settings.backdrop ?? 'meadow';
  const ground = BACKDROPS.find(({ name }) => name === groundName)?.ground;
  const meshes: PlacedMesh[] = [
    { mesh: runTaskSync(meshWorld(world, { ground, groundMargin: settings.margin })) },
    ...entities
      .filter((entity) => entity !== player)
      .map(({ type, position }) => ({ mesh: meshEntityMarker(type), position })),
  ];
  if (settings.character) {
    meshes.push({ mesh: meshCharacter(getCharacterLook(settings.character)), position: player.position });
  }

  const { width, height } = settings;
  const padding = settings.padding ?? (backdrop ? 0.06 : 0.01);
  return runTaskSync(renderScene(meshes, { width, height, backdrop, padding, supersampling: SUPERSAMPLING }));
}

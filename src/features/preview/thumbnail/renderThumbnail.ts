import { encode } from 'fast-png';
import type { CharacterLook } from '../../../core/art';
import { meshCharacter, meshEntityMarker, renderScene } from '../../../core/mesh';
import type { Task } from '../../../core/scheduler';
import type { SceneContent } from '../scene/buildSceneContent';

const THUMBNAIL_SIZE = { width: 540, height: 360 };

/** Renders the picture for a project's card as a PNG. It needs no GL context, so it can outlast the preview. */
export function* renderThumbnail(
  { mesh, backdrop, entityGroups }: SceneContent,
  look: CharacterLook,
): Task<Uint8Array> {
  const figures = entityGroups.map(({ entity: { type, position } }) => ({
    mesh: type === 'player' ? meshCharacter(look) : meshEntityMarker(type),
    position,
  }));
  const image = yield* renderScene([{ mesh }, ...figures], { ...THUMBNAIL_SIZE, backdrop });
  return encode(image, { zlib: { level: 0 } });
}

import type { CharacterLook } from '../../../core/art';
import { encodePng } from '../../../core/art/encodePng';
import type { Vector3 } from '../../../core/geometry/box';
import { meshCharacter, meshEntityMarker, renderScene, type PlacedMesh } from '../../../core/mesh';
import type { Task } from '../../../core/scheduler';
import { CHUNK_SIZE } from '../../../core/simulator';
import type { SceneContent } from '../scene/buildSceneContent';
import { getGap } from '../scene/getFocusBounds';

const THUMBNAIL_SIZE = { width: 540, height: 360 };

/** Renders the picture for a project's card as a PNG. It needs no GL context, so it can outlast the preview. */
export function* renderThumbnail(
  { mesh, backdrop, entityGroups, framedBoxes }: SceneContent,
  look: CharacterLook,
): Task<Uint8Array> {
  // The picture is fitted to all that it is given, so distant parts are left out.
  const isFramed = (position: Vector3): boolean =>
    framedBoxes.some((box) => getGap(box, { min: position, max: position }) < CHUNK_SIZE);
  const meshes: PlacedMesh[] = [
    { mesh: { ...mesh, chunks: mesh.chunks.filter(({ origin }) => isFramed(origin)) } },
  ];
  for (const { type, position } of entityGroups.map((group) => group.entity)) {
    if (!isFramed(position)) continue;
    meshes.push({ mesh: type === 'player' ? meshCharacter(look) : meshEntityMarker(type), position });
    yield;
  }
  const image = yield* renderScene(meshes, { ...THUMBNAIL_SIZE, backdrop });
  return yield* encodePng(image);
}

import { Group, MathUtils, type Color, type Mesh } from 'three';
import { CHARACTER_LOOKS, type CharacterLook } from '../../../core/art';
import { meshCharacter, meshEntityMarker } from '../../../core/mesh';
import type { SceneContent } from '../scene/buildSceneContent';
import { createQuadMesh } from './createQuadMesh';
import { QuadMaterials } from './QuadMaterials';

interface FigureModel {
  readonly meshes: readonly Mesh[];
  readonly materials: QuadMaterials;
}

/** The players and the entity markers. Figures of one type share their geometry and textures. */
export class FigureLayer {
  readonly object = new Group();
  private readonly models = new Map<CharacterLook | string, FigureModel>();

  constructor(private readonly tint: Color) {}

  /** Only the player who runs the function gets `userLook`. */
  setEntities({ entityGroups, result }: SceneContent, userLook: CharacterLook): void {
    const otherLooks = CHARACTER_LOOKS.filter((look) => look !== userLook);
    this.object.clear();
    for (const { entity } of entityGroups) {
      const look = entity === result.player ? userLook : otherLooks[entity.id % otherLooks.length]!;
      const { meshes } = this.getModel(entity.type === 'player' ? look : entity.type);
      const figure = new Group().add(...meshes.map((mesh) => mesh.clone()));
      figure.position.copy(entity.position);
      figure.rotation.y = -MathUtils.degToRad(entity.rotation.yaw);
      this.object.add(figure);
    }
  }

  dispose(): void {
    for (const { meshes, materials } of this.models.values()) {
      for (const mesh of meshes) mesh.geometry.dispose();
      materials.dispose();
    }
  }

  private getModel(lookOrType: CharacterLook | string): FigureModel {
    const model = this.models.get(lookOrType) ?? this.createModel(lookOrType);
    this.models.set(lookOrType, model);
    return model;
  }

  private createModel(lookOrType: CharacterLook | string): FigureModel {
    const { chunks, textures } =
      typeof lookOrType === 'string' ? meshEntityMarker(lookOrType) : meshCharacter(lookOrType);
    const materials = new QuadMaterials(this.tint);
    materials.setTextures(textures);
    const meshes = chunks.map(({ origin, opaqueQuads }) =>
      createQuadMesh({ origin, quads: opaqueQuads }, materials.opaque),
    );
    return { meshes, materials };
  }
}

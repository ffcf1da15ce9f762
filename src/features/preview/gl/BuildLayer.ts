import { Group, type Color, type Material, type Mesh } from 'three';
import type { Vector3 } from '../../../core/geometry/box';
import { AXES } from '../../../core/geometry/vector';
import type { ChunkMesh } from '../../../core/mesh';
import { runTask } from '../../../core/scheduler';
import type { SceneContent } from '../scene/buildSceneContent';
import type { QuadBatch } from './batchQuads';
import { batchTranslucentQuads, getViewOctant } from './batchTranslucentQuads';
import { createQuadMesh } from './createQuadMesh';
import { QuadMaterials } from './QuadMaterials';

/** The blocks and the ground. */
export class BuildLayer {
  readonly object = new Group();
  private readonly materials: QuadMaterials;
  private readonly meshesByMaterial = new Map<Material, Mesh[]>();
  private chunks: readonly ChunkMesh[] = [];
  /** The latest sort of `chunks`, finished or not. */
  private sort: { octant: Vector3; controller: AbortController } | undefined;

  constructor(tint: Color) {
    this.materials = new QuadMaterials(tint);
  }

  setContent({ mesh, opaqueBatches }: SceneContent): void {
    this.cancelSort();
    this.chunks = mesh.chunks;
    this.materials.setTextures(mesh.textures);
    this.replaceMeshes(this.materials.opaque, opaqueBatches);
    this.replaceMeshes(this.materials.translucent, []);
  }

  /** Sorts the translucent quads for a view along `forward`, in slices. Resolves to whether it replaced them. */
  async sortTranslucentQuads(forward: Vector3): Promise<boolean> {
    const octant = getViewOctant(forward);
    if (AXES.every((axis) => octant[axis] === this.sort?.octant[axis])) return false;
    this.cancelSort();
    this.sort = { octant, controller: new AbortController() };
    const { signal } = this.sort.controller;
    const outcome = await runTask(batchTranslucentQuads(this.chunks, octant), { signal });
    if (outcome.kind === 'cancelled' || signal.aborted) return false;
    this.replaceMeshes(this.materials.translucent, outcome.result);
    return true;
  }

  dispose(): void {
    this.cancelSort();
    for (const material of this.meshesByMaterial.keys()) this.replaceMeshes(material, []);
    this.materials.dispose();
  }

  private cancelSort(): void {
    this.sort?.controller.abort();
    this.sort = undefined;
  }

  private replaceMeshes(material: Material, batches: readonly QuadBatch[]): void {
    for (const mesh of this.meshesByMaterial.get(material) ?? []) mesh.removeFromParent().geometry.dispose();
    const meshes = batches.map((batch) => createQuadMesh(batch, material));
    for (const mesh of meshes) this.object.add(mesh);
    this.meshesByMaterial.set(material, meshes);
  }
}

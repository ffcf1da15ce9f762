import { type Color, type DataArrayTexture, GLSL3, RawShaderMaterial, Uniform } from 'three';
import type { Texture } from '../../../core/art/texture';
import { createTextureArray } from './createTextureArray';
import { QUAD_FRAGMENT_SHADER, QUAD_VERTEX_SHADER } from './quadShaders';

/** The two materials of a mesh. They outlive its textures, so that an edit compiles no shader. */
export class QuadMaterials {
  readonly opaque: RawShaderMaterial;
  readonly translucent: RawShaderMaterial;
  private readonly textureArray = new Uniform<DataArrayTexture | null>(null);
  private textures: readonly Texture[] = [];

  /** Later changes to `tint` apply to both materials. */
  constructor(tint: Color) {
    const parameters = {
      glslVersion: GLSL3,
      vertexShader: QUAD_VERTEX_SHADER,
      fragmentShader: QUAD_FRAGMENT_SHADER,
      uniforms: { textureArray: this.textureArray, tint: new Uniform(tint) },
    };
    this.opaque = new RawShaderMaterial(parameters);
    this.translucent = new RawShaderMaterial({
      ...parameters,
      defines: { TRANSLUCENT: 1 },
      transparent: true,
      premultipliedAlpha: true,
      depthWrite: false,
    });
  }

  setTextures(textures: readonly Texture[]): void {
    if (textures.every((texture, index) => texture === this.textures[index])) return;
    this.textureArray.value?.dispose();
    this.textureArray.value = createTextureArray(textures);
    this.textures = textures;
  }

  dispose(): void {
    this.textureArray.value?.dispose();
    this.opaque.dispose();
    this.translucent.dispose();
  }
}

import {
  type Color,
  DataArrayTexture,
  GLSL3,
  NearestMipmapLinearFilter,
  RawShaderMaterial,
  RepeatWrapping,
  Uniform,
} from 'three';
import { packTextures, TEXTURE_SIZE, type Texture } from '../../../core/art/texture';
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
    if (textures.every((texture, layer) => texture === this.textures[layer])) return;
    const data = packTextures(textures);
    premultiplyAlpha(data);
    const textureArray = new DataArrayTexture(data, TEXTURE_SIZE, TEXTURE_SIZE, textures.length);
    textureArray.wrapS = RepeatWrapping;
    textureArray.wrapT = RepeatWrapping;
    textureArray.minFilter = NearestMipmapLinearFilter;
    textureArray.generateMipmaps = true;
    textureArray.needsUpdate = true;
    this.textureArray.value?.dispose();
    this.textureArray.value = textureArray;
    this.textures = textures;
  }

  dispose(): void {
    this.textureArray.value?.dispose();
    this.opaque.dispose();
    this.translucent.dispose();
  }
}

/** Keeps the colour of transparent texels out of the mipmaps. expo-gl lacks UNPACK_PREMULTIPLY_ALPHA_WEBGL. */
function premultiplyAlpha(data: Uint8Array): void {
  for (let index = 0; index < data.length; index += 4) {
    if (data[index + 3] === 255) continue;
    const alpha = data[index + 3]! / 255;
    data[index]! *= alpha;
    data[index + 1]! *= alpha;
    data[index + 2]! *= alpha;
  }
}

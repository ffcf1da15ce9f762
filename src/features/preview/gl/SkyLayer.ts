import { Color, DataTexture, GLSL3, Mesh, PlaneGeometry, RawShaderMaterial, Uniform } from 'three';
import type { RgbaImage } from '../../../core/art/image';
import type { Atmosphere } from '../scene/getAtmosphere';

const VERTEX_SHADER = /* glsl */ `
  in vec3 position;
  out vec2 imageUv;

  void main() {
    imageUv = vec2(0.5 + position.x, 0.5 - position.y);
    gl_Position = vec4(position.xy * 2.0, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  precision highp float;
  uniform sampler2D image;
  uniform vec3 tint;
  uniform float rainIntensity;
  uniform float pixelRatio;
  in vec2 imageUv;
  out vec4 fragmentColor;

  const vec3 LUMA_WEIGHTS = vec3(0.3, 0.59, 0.11);
  const vec2 RAINDROP_SIZE_POINTS = vec2(2.0, 16.0);

  float hashCell(vec2 cell) {
    return fract(sin(dot(cell, vec2(12.9898, 78.233))) * 43758.5453);
  }

  bool isRaindrop() {
    vec2 cell = gl_FragCoord.xy / pixelRatio / RAINDROP_SIZE_POINTS;
    cell.y += hashCell(vec2(floor(cell.x), 0.0));
    return hashCell(floor(cell)) < 0.03 * rainIntensity;
  }

  void main() {
    vec3 color = texture(image, imageUv).rgb;
    color = mix(color, vec3(0.6 * dot(color, LUMA_WEIGHTS)), 0.75 * rainIntensity) * tint;
    fragmentColor = vec4(isRaindrop() ? mix(color, vec3(0.8, 0.9, 1.0), 0.45) : color, 1.0);
  }
`;

/** The painted backdrop, which fills the viewport. */
export class SkyLayer {
  readonly object: Mesh<PlaneGeometry, RawShaderMaterial>;
  private readonly uniforms = {
    image: new Uniform<DataTexture | null>(null),
    tint: new Uniform(new Color()),
    rainIntensity: new Uniform(0),
  };

  constructor(pixelRatio: number) {
    const material = new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms: { ...this.uniforms, pixelRatio: new Uniform(pixelRatio) },
      depthTest: false,
    });
    this.object = new Mesh(new PlaneGeometry(), material);
    this.object.frustumCulled = false;
  }

  setImage({ data, width, height }: RgbaImage): void {
    const texture = new DataTexture(data, width, height);
    texture.needsUpdate = true;
    this.uniforms.image.value?.dispose();
    this.uniforms.image.value = texture;
  }

  setAtmosphere({ skyTint, rainIntensity }: Atmosphere): void {
    this.uniforms.tint.value.fromArray(skyTint);
    this.uniforms.rainIntensity.value = rainIntensity;
  }

  dispose(): void {
    this.uniforms.image.value?.dispose();
    this.object.geometry.dispose();
    this.object.material.dispose();
  }
}

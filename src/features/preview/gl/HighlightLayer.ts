import {
  BoxGeometry,
  Color,
  DoubleSide,
  GLSL3,
  Group,
  LinearSRGBColorSpace,
  Mesh,
  RawShaderMaterial,
  Uniform,
} from 'three';
import { getBoxSize, type Box } from '../../../core/geometry/box';
import { addScaledVector } from '../../../core/geometry/vector';

const EDGE_WIDTH_POINTS = 1.5;

const VERTEX_SHADER = /* glsl */ `
  uniform mat4 modelViewMatrix;
  uniform mat4 projectionMatrix;
  in vec3 position;
  in vec2 uv;
  out vec2 faceUv;

  void main() {
    faceUv = uv;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

// The faces draw the edges, because GL lines are one pixel wide on most devices.
const FRAGMENT_SHADER = /* glsl */ `
  precision highp float;
  uniform vec3 color;
  uniform float edgeWidth;
  in vec2 faceUv;
  out vec4 fragmentColor;

  void main() {
    vec2 pixelsToEdge = min(faceUv, 1.0 - faceUv) / fwidth(faceUv);
    float edge = 1.0 - smoothstep(edgeWidth - 1.0, edgeWidth, min(pixelsToEdge.x, pixelsToEdge.y));
    fragmentColor = vec4(color, gl_FrontFacing ? mix(0.14, 1.0, edge) : 0.3 * edge);
  }
`;

/** Outlines boxes of blocks, visibly through everything in front of them. */
export class HighlightLayer {
  readonly object = new Group();
  private readonly geometry = new BoxGeometry();
  private readonly material: RawShaderMaterial;

  constructor(hexColor: string, pixelRatio: number) {
    this.material = new RawShaderMaterial({
      glslVersion: GLSL3,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms: {
        // The shaders work in sRGB. Declaring the colour as linear skips the conversion.
        color: new Uniform(new Color().setStyle(hexColor, LinearSRGBColorSpace)),
        edgeWidth: new Uniform(EDGE_WIDTH_POINTS * pixelRatio),
      },
      side: DoubleSide,
      transparent: true,
      depthTest: false,
    });
  }

  setBoxes(boxes: readonly Box[]): void {
    this.object.clear();
    for (const box of boxes) {
      const size = getBoxSize(box);
      const mesh = new Mesh(this.geometry, this.material);
      mesh.scale.copy(size);
      mesh.position.copy(addScaledVector(box.min, size, 0.5));
      this.object.add(mesh);
    }
  }

  dispose(): void {
    this.geometry.dispose();
    this.material.dispose();
  }
}

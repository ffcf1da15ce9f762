import { TEXTURE_SIZE } from '../../../core/art/texture';
import { MAX_BRIGHTNESS, UNITS_PER_BLOCK } from '../../../core/mesh/sceneMesh';

/** Implements the formulas at QUAD_OFFSETS. */
export const QUAD_VERTEX_SHADER = /* glsl */ `
  uniform mat4 modelViewMatrix;
  uniform mat4 projectionMatrix;

  in vec3 position;
  in vec4 cornerAndLayer;
  in vec4 edgeUAndWidth;
  in vec4 edgeVAndHeight;
  in vec4 brightness;
  in vec2 textureOrigin;

  out vec2 quadUv;
  flat out vec4 cornerBrightness;
  flat out vec4 textureRect;
  flat out float textureLayer;

  // In sixteenths of a block. Closes the cracks at the T-junctions between merged faces.
  const float OVERLAP = 0.03;

  void main() {
    vec3 edgeU = edgeUAndWidth.xyz;
    vec3 edgeV = edgeVAndHeight.xyz;
    quadUv = position.xy;
    #ifndef TRANSLUCENT
      quadUv += (position.xy * 2.0 - 1.0) * OVERLAP / vec2(length(edgeU), length(edgeV));
    #endif
    cornerBrightness = brightness / float(${MAX_BRIGHTNESS});
    textureRect = vec4(textureOrigin, edgeUAndWidth.w, edgeVAndHeight.w) / float(${TEXTURE_SIZE});
    textureLayer = cornerAndLayer.w;
    vec3 vertex = (cornerAndLayer.xyz + quadUv.x * edgeU + quadUv.y * edgeV) / float(${UNITS_PER_BLOCK});
    gl_Position = projectionMatrix * modelViewMatrix * vec4(vertex, 1.0);
  }
`;

export const QUAD_FRAGMENT_SHADER = /* glsl */ `
  precision highp float;

  uniform mediump sampler2DArray textureArray;
  uniform vec3 tint;

  in vec2 quadUv;
  flat in vec4 cornerBrightness;
  flat in vec4 textureRect;
  flat in float textureLayer;

  out vec4 fragmentColor;

  // Below 1, selects a sharper mipmap than the default.
  const float GRADIENT_SCALE = 0.7;

  void main() {
    // A multisampled edge evaluates outside the quad, where the texture would wrap around.
    vec2 uv = clamp(quadUv, 0.0001, 0.9999);
    vec2 gradientSource = quadUv * textureRect.zw * GRADIENT_SCALE;
    vec3 coordinates = vec3(textureRect.xy + uv * textureRect.zw, textureLayer);
    vec4 texel = textureGrad(textureArray, coordinates, dFdx(gradientSource), dFdy(gradientSource));
    vec2 edgeBrightness = mix(cornerBrightness.xz, cornerBrightness.yw, uv.x);
    vec3 color = texel.rgb * mix(edgeBrightness.x, edgeBrightness.y, uv.y) * tint;
    #ifdef TRANSLUCENT
      fragmentColor = vec4(color, texel.a);
    #else
      if (texel.a < 0.5) discard;
      fragmentColor = vec4(color / texel.a, 1.0);
    #endif
  }
`;

import { TEXTURE_SIZE } from '../../../core/art/texture';
import { MAX_BRIGHTNESS, UNITS_PER_BLOCK } from '../../../core/mesh/sceneMesh';
import { LAYER_HEIGHT, TEXTURES_PER_LAYER } from './packTextures';

/** Implements the formulas at QUAD_OFFSETS. */
export const QUAD_VERTEX_SHADER = /* glsl */ `
  uniform mat4 modelViewMatrix;
  uniform mat4 projectionMatrix;

  in vec3 position;
  in vec4 cornerAndTextureIndex;
  in vec4 edgeUAndWidth;
  in vec4 edgeVAndHeight;
  in vec4 brightness;
  in vec2 textureOrigin;

  out vec2 quadUv;
  flat out vec4 cornerBrightness;
  flat out vec4 textureRect;
  flat out float textureTop;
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
    textureRect = vec4(textureOrigin, edgeUAndWidth.w, edgeVAndHeight.w);
    int textureIndex = int(cornerAndTextureIndex.w);
    textureTop = float(textureIndex % ${TEXTURES_PER_LAYER} * ${TEXTURE_SIZE});
    textureLayer = float(textureIndex / ${TEXTURES_PER_LAYER});
    vec3 vertex = (cornerAndTextureIndex.xyz + quadUv.x * edgeU + quadUv.y * edgeV) / float(${UNITS_PER_BLOCK});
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
  flat in float textureTop;
  flat in float textureLayer;

  out vec4 fragmentColor;

  // Below 1, selects a sharper mipmap than the default.
  const float GRADIENT_SCALE = 0.7;
  const float TEXTURE_SIZE = float(${TEXTURE_SIZE});
  const vec2 LAYER_SIZE = vec2(${TEXTURE_SIZE}, ${LAYER_HEIGHT});

  // Stops at the level of one texel per texture. Coarser levels mix the textures of a layer.
  float getMipmapLevel(vec2 texelPosition) {
    float texelsPerPixel = max(length(dFdx(texelPosition)), length(dFdy(texelPosition)));
    return log2(clamp(texelsPerPixel * GRADIENT_SCALE, 1.0, TEXTURE_SIZE));
  }

  void main() {
    // A multisampled edge evaluates outside the quad, where the texture would wrap around.
    vec2 uv = clamp(quadUv, 0.0001, 0.9999);
    vec2 texelCenter = mod(floor(textureRect.xy + uv * textureRect.zw) + 0.5, TEXTURE_SIZE);
    vec3 coordinates = vec3((texelCenter + vec2(0.0, textureTop)) / LAYER_SIZE, textureLayer);
    vec4 texel = textureLod(textureArray, coordinates, getMipmapLevel(quadUv * textureRect.zw));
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

import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer, type WebGLRendererParameters } from 'three';

export function createWebGlRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  // A phone has no canvas element. These are the members that WebGLRenderer uses.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => {},
    removeEventListener: () => {},
  } as unknown as WebGLRendererParameters['canvas'];
  const renderer = new WebGLRenderer({ canvas, context: gl });
  renderer.sortObjects = false;
  // By default, three.js only logs the error and draws nothing.
  renderer.debug.onShaderError = (_, program) => {
    throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}`);
  };
  return renderer;
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';

export interface WebGlUsage {
  contextCount: number;
  drawCallCount: number;
  /** Buffers, textures, programs, vertex arrays, framebuffers and renderbuffers that were not deleted. */
  liveObjectCount: number;
}

interface NativeApi {
  methodNames: string[];
  unimplementedMethodNames: string[];
  constantNames: string[];
}

declare global {
  var webGlUsage: WebGlUsage;
}

/** Limits WebGL in every page of `context` to what expo-gl implements on a phone, as read from its source. */
export async function restrictWebGl(context: BrowserContext) {
  await context.addInitScript(installRestrictedContext, readNativeApi());
}

export function getWebGlUsage(page: Page) {
  return page.evaluate(() => globalThis.webGlUsage);
}

function readNativeApi(): NativeApi {
  const sourceDirectory = path.join(path.dirname(require.resolve('expo-gl/package.json')), 'common');
  const findMacroArguments = (extension: string, macroName: string) =>
    readdirSync(sourceDirectory)
      .filter((fileName) => fileName.endsWith(extension))
      .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
      .flatMap((text) => text.match(new RegExp(`(?<=^${macroName}\\()\\w+`, 'gm')) ?? []);
  return {
    methodNames: findMacroArguments('.def', 'NATIVE_(?:WEBGL2_)?METHOD'),
    unimplementedMethodNames: findMacroArguments('.cpp', 'UNIMPL_NATIVE_METHOD'),
    constantNames: findMacroArguments('.def', 'GL_CONSTANT'),
  };
}

/** Runs in the page, so it cannot refer to anything else in this file. */
function installRestrictedContext({ methodNames, unimplementedMethodNames, constantNames }: NativeApi) {
  const usage = { contextCount: 0, drawCallCount: 0, liveObjectCount: 0 };
  globalThis.webGlUsage = usage;

  function recordUsage(methodName: string) {
    if (/^draw(Arrays|Elements)/.test(methodName)) usage.drawCallCount++;
    const match = /^(create|delete)(Buffer|Texture|Program|VertexArray|Framebuffer|Renderbuffer)$/.exec(
      methodName,
    );
    if (match) usage.liveObjectCount += match[1] === 'create' ? 1 : -1;
  }

  function callMethod(gl: WebGL2RenderingContext, methodName: string, args: unknown[]) {
    if (unimplementedMethodNames.includes(methodName))
      throw new Error(`expo-gl does not implement ${methodName}`);
    if (methodName === 'bufferSubData' && args.length > 3) {
      throw new Error(`expo-gl reads 3 arguments of bufferSubData, got ${args.length}`);
    }
    // GLView's web build releases its context through WEBGL_lose_context.
    if (methodName === 'getExtension' && args[0] !== 'WEBGL_lose_context') return null;
    if (methodName === 'getSupportedExtensions') return [];
    if (methodName === 'getParameter' && args[0] === gl.VERSION) return 'OpenGL ES 3.0';
    recordUsage(methodName);
    return Reflect.apply(Reflect.get(gl, methodName), gl, args);
  }

  function restrictContext(gl: WebGL2RenderingContext) {
    usage.contextCount++;
    return {
      ...Object.fromEntries(constantNames.map((name) => [name, Reflect.get(gl, name)])),
      ...Object.fromEntries(
        methodNames.map((name) => [name, (...args: unknown[]) => callMethod(gl, name, args)]),
      ),
      // As on a phone, the size is fixed when the context is created.
      drawingBufferWidth: gl.drawingBufferWidth,
      drawingBufferHeight: gl.drawingBufferHeight,
    };
  }

  HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
    apply(getContext, canvas, args) {
      const context: unknown = Reflect.apply(getContext, canvas, args);
      return context instanceof WebGL2RenderingContext ? restrictContext(context) : context;
    },
  });
}

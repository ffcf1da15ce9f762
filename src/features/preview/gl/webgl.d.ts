// The DOM library is not loaded, so the WebGL interfaces are empty. These are the members in use.
interface WebGL2RenderingContext {
  readonly drawingBufferWidth: number;
  readonly drawingBufferHeight: number;
  getProgramInfoLog(program: object): string | null;
}

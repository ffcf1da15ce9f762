import { buildPackSource } from '../../../../src/core/pack/readPackSource';

/** Creates a PackReader from texts by path. */
export function createPack(textByPath: Record<string, string> = {}) {
  const source = buildPackSource(Object.entries(textByPath).map(([path, text]) => ({ path, text })));
  return { source, paths: Object.keys(textByPath), readText: (path: string) => textByPath[path] };
}

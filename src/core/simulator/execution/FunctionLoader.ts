import type { PackSource } from '../../pack/packSource';

export interface LoadedFunction {
  readonly name: string;
  readonly path: string;
  readonly lines: readonly string[];
}

/** Splits each function into lines once per run. */
export class FunctionLoader {
  private readonly functionByName = new Map<string, LoadedFunction | undefined>();

  constructor(private readonly source: PackSource) {}

  loadFunction(functionName: string): LoadedFunction | undefined {
    if (!this.functionByName.has(functionName)) {
      const file = this.source.functions.get(functionName);
      this.functionByName.set(
        functionName,
        file && { name: functionName, path: file.path, lines: file.text.split('\n') },
      );
    }
    return this.functionByName.get(functionName);
  }
}

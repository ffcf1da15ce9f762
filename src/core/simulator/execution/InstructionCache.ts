import { compareVersions, DEFAULT_ENGINE_VERSION } from '../../catalog/gameVersion';
import type { PackSource } from '../../pack/packSource';
import { compileLine, type CompiledLine } from './compileLine';

/** A compiled line takes about 1 KB. */
const MAX_ENTRY_COUNT = 25_000;

/** Compiled lines by their text. One cache serves any number of runs and edits. */
export class InstructionCache {
  private readonly compiledLineByText = new Map<string, CompiledLine>();
  private engineVersion = DEFAULT_ENGINE_VERSION;

  /** Call before each run. Another engine version selects another syntax, so it empties the cache. */
  prepareForSource({ engineVersion }: PackSource): void {
    if (compareVersions(engineVersion, this.engineVersion) !== 0) this.compiledLineByText.clear();
    this.engineVersion = engineVersion;
  }

  getInstruction(text: string): CompiledLine {
    let compiledLine = this.compiledLineByText.get(text);
    if (compiledLine === undefined) {
      compiledLine = compileLine(text, this.engineVersion);
      if (this.compiledLineByText.size >= MAX_ENTRY_COUNT) this.compiledLineByText.clear();
      this.compiledLineByText.set(text, compiledLine);
    }
    return compiledLine;
  }
}

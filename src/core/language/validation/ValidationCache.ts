import { compareVersions, type GameVersion } from '../../catalog';
import type { PackSource, SourceFile } from '../../pack/packSource';
import { scaleProgress, type Task } from '../../scheduler';
import { analyzeLine, type LineAnalysis } from './analyzeLine';

/** A step ends once its work equals parsing this many characters. */
const WORK_PER_STEP = 2500;
const WORK_PER_CACHED_LINE = 2;

export interface AnalyzedFile {
  readonly source: SourceFile;
  readonly lines: readonly LineAnalysis[];
  readonly lineTexts: readonly string[];
}

/** Remembers the analysis of each line of one pack between calls to `validatePack`. */
export class ValidationCache {
  private engineVersion: GameVersion | undefined;
  private filesByName = new Map<string, AnalyzedFile>();

  /** Returns the files by function name. Files finished before a cancellation stay cached. */
  *analyzeFunctions({ engineVersion, functions }: PackSource): Task<ReadonlyMap<string, AnalyzedFile>> {
    if (this.engineVersion && compareVersions(this.engineVersion, engineVersion) !== 0)
      this.filesByName = new Map();
    this.engineVersion = engineVersion;
    const cachedFiles = this.filesByName;
    for (const name of cachedFiles.keys()) {
      if (!functions.has(name)) cachedFiles.delete(name);
    }

    const files = new Map<string, AnalyzedFile>();
    for (const [name, source] of functions) {
      let file = cachedFiles.get(name);
      if (file?.source !== source) {
        const task = analyzeFile(source, engineVersion, file);
        file = yield* scaleProgress(task, files.size / functions.size, (files.size + 1) / functions.size);
        cachedFiles.set(name, file);
      }
      files.set(name, file);
    }
    return files;
  }
}

function* analyzeFile(
  source: SourceFile,
  engineVersion: GameVersion,
  previousFile?: AnalyzedFile,
): Task<AnalyzedFile> {
  const lineTexts = source.text.split('\n');
  const lines: LineAnalysis[] = [];
  const lineShift = (previousFile?.lines.length ?? 0) - lineTexts.length;
  let work = 0;
  for (const text of lineTexts) {
    const cachedAnalysis = previousFile && findAnalysis(previousFile, text, lines.length, lineShift);
    lines.push(cachedAnalysis ?? analyzeLine(text, engineVersion));
    work += cachedAnalysis ? WORK_PER_CACHED_LINE : text.length;
    if (work >= WORK_PER_STEP) {
      work = 0;
      yield lines.length / lineTexts.length;
    }
  }
  yield 1;
  return { source, lines, lineTexts };
}

/** A line before the edit keeps its index, and a line after it moves by `lineShift`. */
function findAnalysis(
  { lines, lineTexts }: AnalyzedFile,
  text: string,
  lineIndex: number,
  lineShift: number,
): LineAnalysis | undefined {
  if (lineTexts[lineIndex] === text) return lines[lineIndex];
  return lineTexts[lineIndex + lineShift] === text ? lines[lineIndex + lineShift] : undefined;
}

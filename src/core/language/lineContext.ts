import type { GameVersion } from '../catalog';
import type { PackSource } from '../pack/packSource';
import { getArgument } from './getArgument';
import { parseLine } from './parseLine';

/** What checking one line needs to know about its pack. It survives JSON serialization. */
export interface LineContext {
  readonly engineVersion: GameVersion;
  readonly functionNames: readonly string[];
  /** The objectives that the pack creates. */
  readonly objectiveNames: readonly string[];
}

export function createLineContext({ engineVersion, functions }: PackSource): LineContext {
  const objectiveNames = [...functions.values()].flatMap(({ text }) =>
    listCreatedObjectives(text, engineVersion),
  );
  return {
    engineVersion,
    functionNames: [...functions.keys()],
    objectiveNames: [...new Set(objectiveNames)],
  };
}

/** Parses only the lines that contain `objectives`, so that a context is cheap enough to create after each edit. */
function listCreatedObjectives(text: string, engineVersion: GameVersion): string[] {
  const names: string[] = [];
  let offset = text.indexOf('objectives');
  while (offset !== -1) {
    const lineBreakOffset = text.indexOf('\n', offset);
    const lineEnd = lineBreakOffset === -1 ? text.length : lineBreakOffset;
    const { command } = parseLine(text.slice(text.lastIndexOf('\n', offset) + 1, lineEnd), engineVersion);
    const objective =
      command && getArgument(command, 'criterion', 'keyword') && getArgument(command, 'objective', 'string');
    if (objective) names.push(objective.value);
    offset = text.indexOf('objectives', lineEnd);
  }
  return names;
}

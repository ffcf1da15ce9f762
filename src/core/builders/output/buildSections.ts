import escapeStringRegexp from 'escape-string-regexp';
import type { PackSource } from '../../pack/packSource';

// A build's entry commands stand between `# region <buildName>` and `# endregion <buildName>`,
// so that a later run replaces them and keeps the rest of the function.

/** Returns the text between the build's two delimiters. */
export function readSection(text: string, buildName: string): string | undefined {
  return createSectionPattern(buildName).exec(text)?.[1];
}

/** Replaces the build's section, or appends one. `body` ends with a line break. */
export function writeSection(text: string, buildName: string, body: string): string {
  const section = `# region ${buildName}\n${body}# endregion ${buildName}`;
  const pattern = createSectionPattern(buildName);
  if (pattern.test(text)) return text.replace(pattern, () => section);
  return text.trim() === '' ? `${section}\n` : `${text.trimEnd()}\n\n${section}\n`;
}

/** Returns the names of the functions that hold the build's section. */
export function findSectionFunctions({ functions }: PackSource, buildName: string): string[] {
  return [...functions]
    .filter(([, { text }]) => readSection(text, buildName) !== undefined)
    .map(([name]) => name);
}

function createSectionPattern(buildName: string): RegExp {
  const name = escapeStringRegexp(buildName);
  return new RegExp(`^# region ${name} *\\n([^]*?)^# endregion ${name} *$`, 'm');
}

/** A step owns the lines from its heading, such as `# [2] Add a roof`, to the next heading. */
const HEADING_PATTERN = /^\s*#\s*\[(\d+)\]/;

/** Line indexes of a step's lines, without its heading and trailing blank lines. `end` is exclusive. */
export interface Section {
  readonly start: number;
  readonly end: number;
}

function formatHeading(stepIndex: number, title: string): string {
  return `# [${stepIndex + 1}] ${title}`;
}

/** Without its heading, the first step of a file owns the lines before any other heading. */
export function findSection(text: string, stepIndex: number, isFirstInFile: boolean): Section | undefined {
  const lines = text.split('\n');
  const start = lines.findIndex((line) => readHeadingIndex(line) === stepIndex) + 1;
  if (start === 0 && !isFirstInFile) return undefined;

  const nextHeading = lines.findIndex((line, lineIndex) => lineIndex >= start && HEADING_PATTERN.test(line));
  const body = lines.slice(start, nextHeading === -1 ? undefined : nextHeading);
  return { start, end: start + body.findLastIndex((line) => line.trim() !== '') + 1 };
}

/** Adds a section before those of later steps. No existing line changes. */
export function insertSection(text: string, stepIndex: number, title: string, code: string): string {
  const lines = text === '' ? [] : text.split('\n');
  const laterHeading = lines.findIndex((line) => (readHeadingIndex(line) ?? -1) > stepIndex);
  lines.splice(laterHeading === -1 ? lines.length : laterHeading, 0, formatHeading(stepIndex, title), code);
  return lines.join('\n');
}

export function replaceSection(text: string, { start, end }: Section, code: string): string {
  const lines = text.split('\n');
  const isBlankSection = start === end && lines[start]?.trim() === '';
  lines.splice(start, isBlankSection ? 1 : end - start, code);
  return lines.join('\n');
}

function readHeadingIndex(line: string): number | undefined {
  const match = HEADING_PATTERN.exec(line);
  return match ? Number(match[1]) - 1 : undefined;
}

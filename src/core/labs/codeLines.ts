export function isCommentLine(line: string): boolean {
  return line.trimStart().startsWith('#');
}

export function listCommandLines(code: string): string[] {
  return code.split('\n').filter((line) => line.trim() !== '' && !isCommentLine(line));
}

export function normalizeSpaces(line: string): string {
  return line.trim().replace(/\s+/g, ' ');
}

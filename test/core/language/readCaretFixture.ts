/** Splits a line in which `|` marks the caret. */
export function readCaretFixture(fixture: string): [lineText: string, offset: number] {
  return [fixture.replace('|', ''), fixture.indexOf('|')];
}

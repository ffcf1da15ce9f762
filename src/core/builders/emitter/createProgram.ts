import type { BuildComment } from '../BuildComment';
import type { BuildContext, BuildProgram } from '../Builder';

/** A command or a comment. */
export type ProgramLine = string | BuildComment;

export interface ProgramLines {
  readonly entryLines: readonly ProgramLine[];
  /** Keyed by the helper's name within the build's directory, such as `stage_1`. */
  readonly helperLines?: Readonly<Record<string, readonly ProgramLine[]>>;
  readonly tickFunction?: string;
  readonly tickCount?: number;
}

export function createProgram(
  { entryLines, helperLines = {}, tickFunction, tickCount = 0 }: ProgramLines,
  context: BuildContext,
): BuildProgram {
  const helperTexts = new Map<string, string>();
  let commandCount = entryLines.filter(isCommand).length;
  for (const [helperName, lines] of Object.entries(helperLines)) {
    helperTexts.set(getHelperFunction(context, helperName), formatLines(lines, context));
    commandCount += lines.filter(isCommand).length;
  }
  return { entryText: formatLines(entryLines, context), helperTexts, tickFunction, tickCount, commandCount };
}

export function getHelperFunction(
  { buildName }: Pick<BuildContext, 'buildName'>,
  helperName: string,
): string {
  return `${buildName}/${helperName}`;
}

function formatLines(lines: readonly ProgramLine[], { describeComment }: BuildContext): string {
  const lineTexts = describeComment
    ? lines.map((line) => (isCommand(line) ? line : `\n# ${describeComment(line)}`))
    : lines.filter(isCommand);
  return `${lineTexts.join('\n').trimStart()}\n`;
}

function isCommand(line: ProgramLine): line is string {
  return typeof line === 'string';
}

import { createError, type Diagnostic } from '../diagnostic';
import { convertJavaCommand, JAVA_ONLY_COMMANDS, JAVA_ONLY_SUBCOMMANDS } from '../java/javaCommands';
import { JAVA_SELECTOR_KEYS } from '../java/javaSelectors';
import { findClosingBracket } from '../parser/brackets';
import { SELECTOR_SCHEMA } from '../parser/selectorParameters';
import type { ParsedLine } from '../syntaxTree';
import { getRangeText } from '../textRange';

/** The start of NBT, `{NoAI:1b}`, or of item components, `[enchantments=…]`. */
const JAVA_DATA_PATTERN = /^(?:\{ *\w+ *:|\[ *([\w:]+) *=)/;

/** Replaces a syntax error with a more specific one when the text is valid in Java Edition. */
export function explainJavaSyntax(diagnostic: Diagnostic, text: string, line: ParsedLine): Diagnostic {
  switch (diagnostic.code) {
    case 'badSelector':
      return JAVA_SELECTOR_KEYS.has(diagnostic.name) ? { ...diagnostic, reason: 'javaKey' } : diagnostic;
    case 'unknownCommand':
      return explainCommand(text, diagnostic.from) ?? explainWord(diagnostic, text, JAVA_ONLY_COMMANDS);
    case 'missingArgument':
    case 'invalidArgument':
    case 'extraArgument':
      if (!line.command || diagnostic.from < line.command.from)
        return explainWord(diagnostic, text, JAVA_ONLY_SUBCOMMANDS);
      if (diagnostic.from < line.command.to) return diagnostic;
      return explainCommand(text, line.command.from) ?? explainData(text, diagnostic.from) ?? diagnostic;
    default:
      return diagnostic;
  }
}

function explainCommand(text: string, from: number): Diagnostic | undefined {
  const range = { from, to: text.trimEnd().length };
  return convertJavaCommand(getRangeText(text, range))
    ? createError(range, { code: 'javaSyntax' })
    : undefined;
}

function explainData(text: string, from: number): Diagnostic | undefined {
  const [dataStart, key = ''] = JAVA_DATA_PATTERN.exec(text.slice(from)) ?? [];
  if (!dataStart || SELECTOR_SCHEMA.parameters.has(key)) return undefined;
  const closingOffset = findClosingBracket(text, from);
  return createError(
    { from, to: closingOffset === undefined ? text.length : closingOffset + 1 },
    { code: 'javaData' },
  );
}

function explainWord(diagnostic: Diagnostic, text: string, javaWords: ReadonlySet<string>): Diagnostic {
  const name = getRangeText(text, diagnostic);
  return javaWords.has(name) ? createError(diagnostic, { code: 'javaCommand', name }) : diagnostic;
}

import { normalizeIdentifier } from '../../catalog';
import type { DiagnosticOf } from '../diagnostic';
import type { LineFix } from '../fix';
import { convertJavaState, type StatePair } from '../java/javaBlockStates';
import { listCommandNodes } from '../listCommandNodes';
import type { BlockNode } from '../syntaxTree';
import { getRangeText } from '../textRange';
import { formatBlockStates } from './formatBlockStates';
import {
  createEntryRemoval,
  createReplacement,
  type FixTarget,
  markAsManual,
  removeSingleQuotes,
} from './lineFixes';
import { proposeSimilarNames } from './nameFixes';

/** Rewrites the state list around `offset` with quotes, and with Bedrock's names for Java Edition's states. */
export function proposeBedrockStates(target: FixTarget, offset: number): LineFix[] {
  const { name = '', states } = findBlock(target, offset) ?? {};
  if (!states) return [];
  // After any other syntax error, the entries may not cover the whole list.
  const isIncomplete = target.line.diagnostics.some(
    ({ code, from }) => code !== 'missingQuotes' && from >= states.from && from < states.to,
  );
  if (isIncomplete) return [];

  const pairs = states.entries.map(({ name: key, value: { value } }): StatePair => [
    removeSingleQuotes(key.value),
    typeof value === 'string' ? removeSingleQuotes(value) : value,
  ]);
  const bedrockPairs = pairs.map((pair) => convertJavaState(normalizeIdentifier(name), pair));
  const action = bedrockPairs.every((pair, index) => pair === pairs[index])
    ? 'addQuotes'
    : 'useBedrockSyntax';
  return [
    createReplacement(target, states, formatBlockStates(bedrockPairs, target.context.engineVersion), {
      action,
    }),
  ];
}

export function proposeStateNames(
  target: FixTarget,
  diagnostic: DiagnosticOf<'unknownBlockState'>,
): LineFix[] {
  const { from, name, choices } = diagnostic;
  const entry = findBlock(target, from)?.states?.entries.find((candidate) => candidate.name.from === from);
  return [
    ...proposeBedrockStates(target, from).filter(({ title }) => title.action === 'useBedrockSyntax'),
    ...proposeSimilarNames(target, diagnostic, name, choices, (choice) => `"${choice}"`),
    ...(entry ? [markAsManual(createEntryRemoval(target, { from, to: entry.value.to }))] : []),
  ];
}

export function proposeStateValues(
  target: FixTarget,
  diagnostic: DiagnosticOf<'invalidBlockState'>,
): LineFix[] {
  const choicesByContent = new Map(diagnostic.choices.map((choice) => [choice.replaceAll('"', ''), choice]));
  const content = getRangeText(target.text, diagnostic).replaceAll('"', '');
  const formatChoice = (choiceContent: string): string =>
    choicesByContent.get(choiceContent) ?? choiceContent;
  const fixes = proposeSimilarNames(target, diagnostic, content, [...choicesByContent.keys()], formatChoice);
  if (fixes.length > 0) return fixes;
  const { choices } = diagnostic;
  const isAboveMaximum = Number(content) > Number(choices.at(-1));
  const nearestChoices = isAboveMaximum ? [...choices].reverse() : choices;
  return nearestChoices.map((choice) => markAsManual(createReplacement(target, diagnostic, choice)));
}

/** Finds the block whose states contain `offset`. */
function findBlock({ line }: FixTarget, offset: number): BlockNode | undefined {
  return listCommandNodes(line)
    .flatMap((command) => command.arguments.map(({ value }) => value))
    .filter((value) => value.kind === 'block')
    .find(({ states }) => states && states.from <= offset && offset < states.to);
}

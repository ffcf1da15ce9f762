import { getArgument } from '../../language/getArgument';
import type { CommandNode, MessageNode } from '../../language/syntaxTree';
import { renderRawText, type RawTextResolver } from '../../text';
import type { Entity } from '../entities/Entity';
import { getDisplayName } from '../entities/getDisplayName';
import { MAX_MESSAGE_LENGTH } from '../previewLimits';
import { selectEntities } from '../selectors/selectEntities';
import { findTargets } from '../selectors/targets';
import type { ScoreHolder } from '../state/Scoreboard';
import { requireArgument } from './commandArguments';
import type { CommandContext } from './CommandContext';

/** Renders a command's `message` or `rawtext` argument. Returns each distinct text with its readers. */
export function renderMessages(
  command: CommandNode,
  readers: readonly Entity[],
  context: CommandContext,
): Map<string, Entity[]> {
  const message = getArgument(command, 'message', 'message');
  const sharedText = message && renderMessageText(message, context);
  const readersByText = new Map<string, Entity[]>();
  for (const reader of readers) {
    const fullText =
      sharedText ??
      renderRawText(requireArgument(command, 'rawtext', 'json').value, createResolver(reader, context));
    context.simulation.spendWork(fullText.length);
    const text = fullText.slice(0, MAX_MESSAGE_LENGTH);
    readersByText.set(text, [...(readersByText.get(text) ?? []), reader]);
  }
  return readersByText;
}

function renderMessageText({ value, from, selectors }: MessageNode, context: CommandContext): string {
  let text = '';
  let offset = 0;
  for (const selector of selectors) {
    if (text.length > MAX_MESSAGE_LENGTH) break;
    text += value.slice(offset, selector.from - from) + formatNames(selectEntities(selector, context));
    offset = selector.to - from;
  }
  return text + value.slice(offset);
}

function createResolver(reader: Entity, context: CommandContext): RawTextResolver {
  const { scoreboard, entities } = context.simulation;
  const findHolders = (holderText: string): readonly ScoreHolder[] => {
    if (holderText.startsWith('@')) return selectByText(holderText, context);
    return [holderText === '*' ? reader : (entities.findPlayer(holderText) ?? holderText)];
  };
  return {
    resolveSelector: (selectorText) => formatNames(selectByText(selectorText, context)),
    resolveScore: (holderText, objectiveName) => {
      const scores = scoreboard.objectives.get(objectiveName)?.scores;
      return findHolders(holderText)
        .flatMap((holder) => scores?.get(holder) ?? [])
        .join(', ');
    },
  };
}

/** A selector inside JSON is only a string, so it is parsed as the argument of `testfor`. */
function selectByText(selectorText: string, context: CommandContext): readonly Entity[] {
  const instruction = context.simulation.instructions.getInstruction(`testfor ${selectorText}`);
  if (typeof instruction === 'string' || instruction.command === undefined) return [];
  return findTargets(instruction.command, 'target', context);
}

function formatNames(entities: readonly Entity[]): string {
  return entities.map(getDisplayName).join(', ');
}

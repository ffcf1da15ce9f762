import type { CommandNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import { getDisplayName } from '../entities/getDisplayName';
import type { CommandContext } from '../execution/CommandContext';
import { renderMessages } from '../execution/renderMessages';
import { requirePlayers } from '../selectors/targets';
import type { ChatMessage } from '../SimulationResult';

export function runSay(command: CommandNode, context: CommandContext): number {
  return sendChat('say', context.simulation.entities.players, command, context);
}

export function runMe(command: CommandNode, context: CommandContext): number {
  return sendChat('me', context.simulation.entities.players, command, context);
}

export function runTell(command: CommandNode, context: CommandContext): number {
  return sendChat('tell', requirePlayers(command, context), command, context);
}

export function runTellRaw(command: CommandNode, context: CommandContext): number {
  return sendChat('tellraw', requirePlayers(command, context), command, context);
}

function sendChat(
  kind: ChatMessage['kind'],
  recipients: readonly Entity[],
  command: CommandNode,
  context: CommandContext,
): number {
  const { messages, tick } = context.simulation;
  const senderName = context.executor && getDisplayName(context.executor);
  for (const [text, readers] of renderMessages(command, recipients, context)) {
    messages.addChat({ kind, senderName, text, recipientNames: readers.map(getDisplayName), tick });
  }
  return recipients.length;
}

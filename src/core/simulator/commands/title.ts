import type { CommandNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import { getDisplayName } from '../entities/getDisplayName';
import { findKeyword, requireNumber } from '../execution/commandArguments';
import type { CommandContext } from '../execution/CommandContext';
import { renderMessages } from '../execution/renderMessages';
import { requirePlayers } from '../selectors/targets';
import type { TitleLocation } from '../SimulationResult';
import { DEFAULT_TITLE_DURATION_TICKS } from '../state/PlayerScreen';

/** Runs `title` and `titleraw`. */
export function runTitle(command: CommandNode, context: CommandContext): number {
  const players = requirePlayers(command, context);
  const screens = players.map((player) => context.simulation.messages.getScreen(player));
  const action = findKeyword(command, 'action');
  if (action === 'title' || action === 'subtitle' || action === 'actionbar') {
    showText(action, players, command, context);
  } else if (action === 'clear') {
    for (const screen of screens) screen.clearTitle();
  } else {
    const durationTicks = action === 'times' ? sumTimes(command) : DEFAULT_TITLE_DURATION_TICKS;
    for (const screen of screens) screen.titleDurationTicks = durationTicks;
  }
  return players.length;
}

function showText(
  location: TitleLocation,
  players: readonly Entity[],
  command: CommandNode,
  context: CommandContext,
): void {
  const { messages, tick } = context.simulation;
  for (const [text, readers] of renderMessages(command, players, context)) {
    messages.addTitle({ location, text, recipientNames: readers.map(getDisplayName), tick });
    for (const reader of readers) messages.getScreen(reader).showText(location, text, tick);
  }
}

function sumTimes(command: CommandNode): number {
  return (
    requireNumber(command, 'fadeIn') + requireNumber(command, 'stay') + requireNumber(command, 'fadeOut')
  );
}

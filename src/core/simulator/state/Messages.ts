import type { Entity } from '../entities/Entity';
import { MAX_CHAT_MESSAGE_COUNT } from '../previewLimits';
import type { ChatMessage, TitleMessage } from '../SimulationResult';
import { PlayerScreen } from './PlayerScreen';

/** The latest chat and title messages, and each player's screen. */
export class Messages {
  private readonly chat: ChatMessage[] = [];
  private readonly titles: TitleMessage[] = [];
  private readonly screenByPlayer = new Map<Entity, PlayerScreen>();

  addChat(message: ChatMessage): void {
    appendBounded(this.chat, message);
  }

  addTitle(message: TitleMessage): void {
    appendBounded(this.titles, message);
  }

  getChat(): ChatMessage[] {
    return this.chat.slice(-MAX_CHAT_MESSAGE_COUNT);
  }

  getTitles(): TitleMessage[] {
    return this.titles.slice(-MAX_CHAT_MESSAGE_COUNT);
  }

  getScreen(player: Entity): PlayerScreen {
    const screen = this.screenByPlayer.get(player) ?? new PlayerScreen();
    this.screenByPlayer.set(player, screen);
    return screen;
  }
}

/** Drops old messages in batches, which keeps appending at constant amortized cost. */
function appendBounded<Message>(messages: Message[], message: Message): void {
  if (messages.length >= 2 * MAX_CHAT_MESSAGE_COUNT) messages.splice(0, MAX_CHAT_MESSAGE_COUNT);
  messages.push(message);
}

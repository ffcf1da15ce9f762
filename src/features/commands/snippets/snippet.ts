import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { CompletionSnippet } from '../../../core/language/completion/completion';

export interface Snippet extends CompletionSnippet {
  readonly tags: readonly SnippetTag[];
}

export interface SnippetDefinition {
  readonly id: string;
  readonly title: MessageDescriptor;
  readonly tags: readonly SnippetTag[];
  /** `${1:default}` is a tab stop. Fields with the same number are edited together. */
  readonly lines: readonly string[];
}

export const SNIPPET_TAGS = [
  'building',
  'games',
  'tick',
  'execute',
  'scores',
  'messages',
  'players',
  'items',
  'mobs',
  'effects',
  'world',
] as const;

export type SnippetTag = (typeof SNIPPET_TAGS)[number];

export const SNIPPET_TAG_TITLES: Readonly<Record<SnippetTag, MessageDescriptor>> = {
  building: msg`Building`,
  games: msg`Minigames`,
  tick: msg`Every tick`,
  execute: msg`When and where`,
  scores: msg`Scores`,
  messages: msg`Messages`,
  players: msg`Players`,
  items: msg`Items`,
  mobs: msg`Mobs`,
  effects: msg`Effects`,
  world: msg`World`,
};

import type { I18n } from '@lingui/core';
import { BUILDING_SNIPPETS } from './definitions/buildingSnippets';
import { EFFECT_SNIPPETS } from './definitions/effectSnippets';
import { EXECUTE_SNIPPETS } from './definitions/executeSnippets';
import { GAME_SNIPPETS } from './definitions/gameSnippets';
import { ITEM_SNIPPETS } from './definitions/itemSnippets';
import { MESSAGE_SNIPPETS } from './definitions/messageSnippets';
import { MOB_SNIPPETS } from './definitions/mobSnippets';
import { PLAYER_SNIPPETS } from './definitions/playerSnippets';
import { SCORE_SNIPPETS } from './definitions/scoreSnippets';
import { WORLD_SNIPPETS } from './definitions/worldSnippets';
import type { Snippet } from './snippet';

const SNIPPET_DEFINITIONS = [
  ...BUILDING_SNIPPETS,
  ...EXECUTE_SNIPPETS,
  ...SCORE_SNIPPETS,
  ...MESSAGE_SNIPPETS,
  ...PLAYER_SNIPPETS,
  ...ITEM_SNIPPETS,
  ...MOB_SNIPPETS,
  ...EFFECT_SNIPPETS,
  ...WORLD_SNIPPETS,
  ...GAME_SNIPPETS,
];

/** Lists every snippet, with its title in the active language. */
export function listSnippets(i18n: I18n): Snippet[] {
  return SNIPPET_DEFINITIONS.map(({ id, title, tags, lines }) => ({
    id,
    title: i18n._(title),
    tags,
    body: lines.join('\n'),
  }));
}

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { APP_SHORTCUT_KEYS, PAGE_SHORTCUT_KEYS } from '../../../../editor-page/protocol';

export interface Shortcut {
  readonly id: ShortcutId;
  readonly label: MessageDescriptor;
  /** The names on the key caps, in the order that they are pressed. */
  readonly keyNames: readonly string[];
}

const SHORTCUT_KEYS = { ...APP_SHORTCUT_KEYS, ...PAGE_SHORTCUT_KEYS };

type ShortcutId = keyof typeof SHORTCUT_KEYS;

/** In the order of the cheat sheet. */
const SHORTCUT_LABELS: Readonly<Record<ShortcutId, MessageDescriptor>> = {
  acceptCompletion: msg`Accept suggestion`,
  startCompletion: msg`Show suggestions`,
  fixProblem: msg`Fix the problem on this line`,
  undo: msg`Undo`,
  redo: msg`Redo`,
  toggleComment: msg`Turn comment on or off`,
  duplicateLine: msg`Duplicate line`,
  snippets: msg`Snippets`,
  help: msg`Command help`,
  find: msg`Find`,
  findInPack: msg`Find in pack`,
  quickOpen: msg`Quick open`,
  newTab: msg`New tab`,
  closeTab: msg`Close tab`,
  save: msg`Save`,
  preview: msg`Preview`,
  export: msg`Export`,
};

export function listShortcuts(modifierName: string): Shortcut[] {
  return (Object.keys(SHORTCUT_LABELS) as ShortcutId[]).map((id) => ({
    id,
    label: SHORTCUT_LABELS[id],
    keyNames: SHORTCUT_KEYS[id]
      .replace('Mod', modifierName)
      .split('-')
      .map((keyName) => (keyName.length === 1 ? keyName.toUpperCase() : keyName)),
  }));
}

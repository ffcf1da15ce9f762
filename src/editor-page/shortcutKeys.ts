/**
 * Every keyboard shortcut, in CodeMirror's notation. The key bindings and the cheat sheet both come
 * from these tables. `Mod` is bound as both Command and Control, because iPadOS keeps some Command keys.
 */
export const APP_SHORTCUT_KEYS = {
  save: 'Mod-s',
  newTab: 'Mod-t',
  closeTab: 'Mod-w',
  quickOpen: 'Mod-p',
  find: 'Mod-f',
  findInPack: 'Mod-Shift-f',
  preview: 'Mod-r',
  export: 'Mod-e',
  snippets: 'Mod-j',
  help: 'Mod-i',
  fixProblem: 'Mod-.',
} as const;

/** The shortcuts that the page handles without a round trip to the app. */
export const PAGE_SHORTCUT_KEYS = {
  acceptCompletion: 'Tab',
  startCompletion: 'Ctrl-Space',
  undo: 'Mod-z',
  redo: 'Mod-Shift-z',
  toggleComment: 'Mod-/',
  duplicateLine: 'Mod-d',
} as const;

export type AppShortcutId = keyof typeof APP_SHORTCUT_KEYS;
export type PageShortcutId = keyof typeof PAGE_SHORTCUT_KEYS;

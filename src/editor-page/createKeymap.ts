import { clearSnippet, closeBracketsKeymap, prevSnippetField, snippetKeymap } from '@codemirror/autocomplete';
import { defaultKeymap, historyKeymap } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { type Command, type KeyBinding, keymap } from '@codemirror/view';
import { acceptSelectedCompletion } from './acceptCompletion';
import { insertLineAfterBrackets } from './brackets';
import { closeCompletion, completionField, moveCompletionSelection } from './completion';
import { EDITOR_ACTIONS } from './editorActions';
import {
  APP_SHORTCUT_KEYS,
  type AppShortcutId,
  PAGE_SHORTCUT_KEYS,
  type PageShortcutId,
} from './shortcutKeys';

const COMPLETION_BINDINGS: readonly KeyBinding[] = [
  { key: 'ArrowDown', run: (view) => moveCompletionSelection(view, 1) },
  { key: 'ArrowUp', run: (view) => moveCompletionSelection(view, -1) },
  { key: 'Escape', run: closeCompletion },
  {
    key: 'Enter',
    run: (view) =>
      view.state.field(completionField)?.selectedIndex !== undefined && acceptSelectedCompletion(view),
  },
];

export function createKeymap(onShortcut: (shortcutId: AppShortcutId) => void): Extension {
  const appBindings = (Object.keys(APP_SHORTCUT_KEYS) as AppShortcutId[]).flatMap((shortcutId) =>
    createBindings(APP_SHORTCUT_KEYS[shortcutId], () => {
      onShortcut(shortcutId);
      return true;
    }),
  );
  const pageBindings = (Object.keys(PAGE_SHORTCUT_KEYS) as PageShortcutId[]).flatMap((shortcutId) =>
    createBindings(PAGE_SHORTCUT_KEYS[shortcutId], EDITOR_ACTIONS[shortcutId]),
  );
  return [
    // The default snippet keymap would take Tab and Escape before the completion list does.
    snippetKeymap.of([{ key: 'Shift-Tab', run: prevSnippetField }]),
    keymap.of([
      ...appBindings,
      ...pageBindings,
      ...COMPLETION_BINDINGS,
      { key: 'Escape', run: clearSnippet },
      { key: 'Enter', run: insertLineAfterBrackets },
      ...closeBracketsKeymap,
      ...defaultKeymap,
      ...historyKeymap,
    ]),
  ];
}

function createBindings(key: string, run: Command): KeyBinding[] {
  const keys = new Set([key.replace('Mod', 'Meta'), key.replace('Mod', 'Ctrl')]);
  return [...keys].map((platformKey) => ({ key: platformKey, run }));
}

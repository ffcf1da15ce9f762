import { closeBrackets, type CloseBracketConfig, insertBracket } from '@codemirror/autocomplete';
import { EditorState, type Extension } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { parseLine } from '../core/language/parseLine';
import { lineContextFacet } from './languageFacets';

const OPENING_BRACKETS = ['[', '{', '"'];
const CLOSING_BRACKETS = [']', '}', '"'];

export const bracketClosing: Extension = [
  closeBrackets(),
  EditorState.languageData.of((state, offset) => [{ closeBrackets: getBracketConfig(state, offset) }]),
];

/** Inserts `text` as the keyboard would, closing or stepping over a bracket. */
export function typeText(view: EditorView, text: string): void {
  const { state } = view;
  if (state.readOnly) return;
  view.dispatch(
    insertBracket(state, text) ??
      state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true }),
  );
}

export function skipClosingBracket(view: EditorView): boolean {
  const { head, empty } = view.state.selection.main;
  if (!empty || !CLOSING_BRACKETS.includes(view.state.sliceDoc(head, head + 1))) return false;
  view.dispatch({ selection: { anchor: head + 1 }, scrollIntoView: true });
  return true;
}

function getBracketConfig(state: EditorState, offset: number): CloseBracketConfig {
  return { brackets: isFreeText(state, offset) ? [] : OPENING_BRACKETS, before: ']},' };
}

/** In a chat message or a comment, a bracket is an ordinary character. */
function isFreeText(state: EditorState, offset: number): boolean {
  const context = state.facet(lineContextFacet);
  if (context === undefined) return false;
  const textWithBracket = `${state.sliceDoc(state.doc.lineAt(offset).from, offset)}{`;
  const { command, comment } = parseLine(textWithBracket, context.engineVersion);
  return comment !== undefined || command?.arguments.at(-1)?.value.kind === 'message';
}

import { closeBrackets, type CloseBracketConfig, insertBracket } from '@codemirror/autocomplete';
import { insertBlankLine } from '@codemirror/commands';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { parseLine } from '../core/language/parseLine';
import { typeAfterCompletion } from './completionSpacing';
import { getCaretLine } from './documentLines';
import { lineContextFacet } from './languageFacets';

const OPENING_BRACKETS = ['[', '{', '"'];
const CLOSING_BRACKETS = [']', '}', '"'];

export const bracketClosing: Extension = [
  EditorView.inputHandler.of(
    (view, _from, _to, text) => !view.composing && typeOverClosingBracket(view, text),
  ),
  closeBrackets(),
  EditorState.languageData.of((state, offset) => [{ closeBrackets: getBracketConfig(state, offset) }]),
];

/** Inserts `text` as the keyboard would, closing or stepping over a bracket. */
export function typeText(view: EditorView, text: string): void {
  const { state } = view;
  if (state.readOnly || typeAfterCompletion(view, text) || typeOverClosingBracket(view, text)) return;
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

/** A command never spans lines, so Enter before its last closing brackets starts the new line after them. */
export function insertLineAfterBrackets(view: EditorView): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  const remainingText = state.sliceDoc(head, getCaretLine(state).to);
  const isFunction = state.facet(lineContextFacet) !== undefined;
  return isFunction && empty && /^[\]}"]+ *$/.test(remainingText) && insertBlankLine(view);
}

/** CodeMirror types over only the brackets that it closed itself, and not those of a completion or a snippet. */
function typeOverClosingBracket(view: EditorView, text: string): boolean {
  const { state } = view;
  const context = state.facet(lineContextFacet);
  const line = getCaretLine(state);
  const column = state.selection.main.head - line.from;
  if (!context || !CLOSING_BRACKETS.includes(text) || line.text[column] !== text) return false;
  if (line.text[column - 1] === '\\') return false;
  const { diagnostics } = parseLine(line.text, context.engineVersion);
  return diagnostics.every(({ code }) => code !== 'unbalancedBrace') && skipClosingBracket(view);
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

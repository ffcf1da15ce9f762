import { type EditorState, StateEffect, StateField, type Transaction } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { CompletionResult } from '../core/language/completion/completion';
import { getCompletions } from '../core/language/completion/getCompletions';
import { getCaretLine } from './documentLines';
import { completionContextFacet } from './languageFacets';

/** `from` and `to` are offsets in the document. */
export interface OpenCompletion extends CompletionResult {
  /** Undefined until an arrow key is pressed. Tab then accepts the first item, and Enter starts a new line. */
  readonly selectedIndex?: number;
}

const setCompletion = StateEffect.define<OpenCompletion | undefined>();

/**
 * The list that the app shows. CodeMirror's own list updates on a timer, during which it ignores Tab;
 * this one is computed in the keystroke's transaction, so it always matches the text.
 */
export const completionField = StateField.define<OpenCompletion | undefined>({
  create: () => undefined,
  update(completion, transaction) {
    const effect = transaction.effects.find((candidate) => candidate.is(setCompletion));
    if (effect) return effect.value;
    if (shouldComplete(transaction, completion !== undefined)) return findCompletion(transaction.state);
    return transaction.docChanged || transaction.selection ? undefined : completion;
  },
  provide: () =>
    EditorView.focusChangeEffect.of((_state, isFocused) => (isFocused ? null : setCompletion.of(undefined))),
});

export function startCompletion(view: EditorView): boolean {
  view.dispatch({ effects: setCompletion.of(findCompletion(view.state)), scrollIntoView: true });
  return true;
}

export function closeCompletion(view: EditorView): boolean {
  if (!view.state.field(completionField)) return false;
  view.dispatch({ effects: setCompletion.of(undefined) });
  return true;
}

export function moveCompletionSelection(view: EditorView, step: 1 | -1): boolean {
  const completion = view.state.field(completionField);
  if (!completion) return false;
  const { items, selectedIndex = 0 } = completion;
  const nextIndex = (selectedIndex + step + items.length) % items.length;
  view.dispatch({ effects: setCompletion.of({ ...completion, selectedIndex: nextIndex }) });
  return true;
}

function shouldComplete(transaction: Transaction, isOpen: boolean): boolean {
  const { newDoc, newSelection } = transaction;
  const { head } = newSelection.main;
  const textBeforeCaret = newDoc.sliceString(newDoc.lineAt(head).from, head);
  if (textBeforeCaret.trim() === '') return false;
  // An accepted item that ends in a separator leads on to the next argument.
  if (transaction.isUserEvent('input.complete')) return ' [{=:!'.includes(textBeforeCaret.slice(-1));
  if (transaction.isUserEvent('delete.backward')) return isOpen || !textBeforeCaret.endsWith(' ');
  return transaction.isUserEvent('input.type');
}

function findCompletion(state: EditorState): OpenCompletion | undefined {
  const context = state.facet(completionContextFacet);
  const { head, empty } = state.selection.main;
  if (!context || !empty || state.readOnly) return undefined;
  const line = getCaretLine(state);
  const { from, to, items } = getCompletions(line.text, head - line.from, context);
  return items.length === 0 ? undefined : { from: line.from + from, to: line.from + to, items };
}

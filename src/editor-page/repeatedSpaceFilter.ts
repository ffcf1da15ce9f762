import { type Extension, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

const isAfterCompletionField = StateField.define<boolean>({
  create: () => false,
  update: (isAfterCompletion, transaction) =>
    transaction.docChanged || transaction.selection
      ? transaction.isUserEvent('input.complete')
      : isAfterCompletion,
});

/** Drops the space that a user types from habit after a completion has already inserted one. */
export const repeatedSpaceFilter: Extension = [
  isAfterCompletionField,
  EditorView.inputHandler.of(
    ({ state }, from, _to, text) =>
      text === ' ' && state.field(isAfterCompletionField) && state.sliceDoc(from - 1, from) === ' ',
  ),
];

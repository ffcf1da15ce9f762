import { StateEffect, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

const stopTyping = StateEffect.define();

/** True from a keystroke until the user moves the caret or leaves the text area. */
export const isTypingField = StateField.define<boolean>({
  create: () => false,
  update(isTyping, transaction) {
    if (transaction.effects.some((effect) => effect.is(stopTyping))) return false;
    if (!transaction.docChanged && !transaction.selection) return isTyping;
    return ['input.type', 'input.complete', 'delete'].some((event) => transaction.isUserEvent(event));
  },
  provide: () =>
    EditorView.focusChangeEffect.of((_state, isFocused) => (isFocused ? null : stopTyping.of(null))),
});

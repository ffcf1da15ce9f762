import type { Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { LineContext, TextRange } from '../core/language';
import { findSymbolAt } from '../core/language/symbols/findSymbolAt';

/** Returns the mark for the function path at `range`, or undefined when the pack has no such function. */
export function createFunctionLink(
  lineText: string,
  range: TextRange,
  context: LineContext,
): Decoration | undefined {
  const calledName = findSymbolAt(lineText, range.from + 1, context.engineVersion)?.name.toLowerCase();
  const functionName = context.functionNames.find((name) => name.toLowerCase() === calledName);
  if (functionName === undefined) return undefined;
  return Decoration.mark({
    class: 'cm-token-function cm-functionLink',
    attributes: { 'data-function-name': functionName },
  });
}

/**
 * A tap on a link opens the function. Once the caret is inside the path, by a long press or the arrow
 * keys, taps on it move the caret instead, so that the path can be edited by touch.
 */
export function handleFunctionLinks(onPress: (functionName: string) => void): Extension {
  return EditorView.domEventHandlers({
    // A tap ends in a mousedown event. Cancelling that one keeps the keyboard closed.
    mousedown({ target, button, shiftKey, altKey }, view) {
      const link = target instanceof Element ? target.closest<HTMLElement>('.cm-functionLink') : null;
      const functionName = link?.dataset.functionName;
      if (!link || !functionName || button !== 0 || shiftKey || altKey || isSelectionInside(view, link))
        return false;
      onPress(functionName);
      return true;
    },
  });
}

function isSelectionInside(view: EditorView, link: HTMLElement): boolean {
  const { from, to } = view.state.selection.main;
  const linkStart = view.posAtDOM(link);
  return view.hasFocus && to > linkStart && from < linkStart + link.textContent.length;
}

import { isolateHistory } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import { fixAll } from '../core/language/fixAll';
import { runTask, type RunTaskOptions } from '../core/scheduler';
import { getCaretLine, getNearestLine } from './documentLines';
import { lineContextFacet } from './languageFacets';
import type { LineReplacement } from './protocol';
import { getTextChanges } from './textChanges';

export function replaceLine(view: EditorView, { line, oldText, newText }: LineReplacement): void {
  const { from, to, text } = getNearestLine(view.state.doc, line);
  if (view.state.readOnly || text !== oldText) return;
  view.dispatch({
    changes: { from, to, insert: newText },
    selection: { anchor: from + newText.length },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  });
}

/**
 * Applies every automatic fix as one undoable change, and resolves to their count. Changes nothing and resolves
 * to undefined when it is cancelled, or when the text changed meanwhile.
 */
export async function fixAllProblems(
  view: EditorView,
  taskOptions: RunTaskOptions,
): Promise<number | undefined> {
  const { doc, readOnly } = view.state;
  const context = view.state.facet(lineContextFacet);
  if (!context || readOnly) return 0;
  const oldText = doc.toString();
  const outcome = await runTask(fixAll(oldText, context), taskOptions);
  if (outcome.kind === 'cancelled' || view.state.doc !== doc) return undefined;

  const changes = getTextChanges(oldText, outcome.result.text);
  const caretLine = getNearestLine(changes.apply(doc), getCaretLine(view.state).number);
  view.dispatch({ changes, selection: { anchor: caretLine.to }, annotations: isolateHistory.of('full') });
  return outcome.result.fixCount;
}

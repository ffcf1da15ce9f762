import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import { completionField } from './completion';
import { findCaretProblem } from './diagnostics';
import { getCaretLine } from './documentLines';
import { getFindStatus } from './find';
import { getLineStatus } from './getLineStatus';
import { lineContextFacet } from './languageFacets';
import type { CompletionStatus, EditorStatus } from './protocol';

const MAX_SELECTED_TEXT_LENGTH = 100;

/** Reads the layout, so call it in a measure phase. */
export function getEditorStatus(view: EditorView): EditorStatus {
  const { state } = view;
  const { from, to, head } = state.selection.main;
  const line = getCaretLine(state);
  const column = head - line.from;
  const context = state.facet(lineContextFacet);
  const isWithinLine = from >= line.from && to <= line.to;
  const isShortSelection = isWithinLine && to - from <= MAX_SELECTED_TEXT_LENGTH;
  // A problem card would move the text under a selection handle that is being dragged.
  const problem = isWithinLine ? findCaretProblem(state) : undefined;
  return {
    ...(context && getLineStatus(line.text, column, context.engineVersion)),
    caret: { line: line.number, from: column, to: column },
    selectedText: isShortSelection ? state.sliceDoc(from, to) : '',
    isFocused: view.hasFocus,
    canUndo: !state.readOnly && undoDepth(state) > 0,
    canRedo: !state.readOnly && redoDepth(state) > 0,
    completion: getCompletionStatus(view),
    problem,
    problemLineBottom: problem && view.coordsAtPos(line.to, -1)?.bottom,
    find: getFindStatus(state),
  };
}

function getCompletionStatus(view: EditorView): CompletionStatus | undefined {
  const completion = view.state.field(completionField);
  const caretRectangle = completion && view.coordsAtPos(view.state.selection.main.head);
  if (!completion || !caretRectangle) return undefined;
  const { left, top, bottom } = caretRectangle;
  return {
    items: completion.items,
    selectedIndex: completion.selectedIndex ?? 0,
    anchor: { left, top, bottom },
  };
}

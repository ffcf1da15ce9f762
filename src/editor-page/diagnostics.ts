import { type Diagnostic as LintDiagnostic, forEachDiagnostic, linter, lintGutter } from '@codemirror/lint';
import type { EditorState, Extension, Line } from '@codemirror/state';
import { type EditorView, type ViewUpdate } from '@codemirror/view';
import type { Diagnostic, DiagnosticCode } from '../core/language/diagnostic';
import { getFixes } from '../core/language/getFixes';
import { validateLine } from '../core/language/validateLine';
import { createLazyValue } from '../core/lazy/createLazyValue';
import { completionField } from './completion';
import { getCaretLine, getLinesInRange } from './documentLines';
import { isTypingField } from './isTypingField';
import { lineContextFacet } from './languageFacets';
import type { CaretProblem } from './protocol';

const VALIDATION_DELAY_MS = 300;
const UNFINISHED_LINE_CODES: readonly DiagnosticCode[] = ['missingArgument', 'incompletePosition'];

interface ProblemMark extends LintDiagnostic {
  readonly lineText: string;
  readonly diagnostic: Diagnostic;
  readonly getFixes: () => CaretProblem['fixes'];
}

/** Underlines the problems of the visible lines. The app explains the one at the caret, so there are no tooltips. */
export const diagnostics: Extension = [
  linter(validateViewport, { delay: VALIDATION_DELAY_MS, needsRefresh, tooltipFilter: () => [] }),
  lintGutter({ tooltipFilter: () => [] }),
];

/** Returns the problem at the caret, or else the first of its line. An edit hides it until the next validation. */
export function findCaretProblem(state: EditorState): CaretProblem | undefined {
  const line = getCaretLine(state);
  const { head } = state.selection.main;
  let mark: ProblemMark | undefined;
  forEachDiagnostic(state, (candidate, from, to) => {
    const isInLine = from >= line.from && to <= line.to;
    if (isInLine && (!mark || (from <= head && head <= to))) mark = candidate as ProblemMark;
  });
  if (mark?.lineText !== line.text) return undefined;
  return { line: line.number, lineText: line.text, diagnostic: mark.diagnostic, fixes: mark.getFixes() };
}

function validateViewport({ state, viewport }: EditorView): ProblemMark[] {
  const context = state.facet(lineContextFacet);
  if (!context) return [];
  return getLinesInRange(state.doc, viewport).flatMap((line) =>
    validateLine(line.text, context)
      .filter((diagnostic) => !isBeingTyped(state, line, diagnostic))
      .map((diagnostic) => ({
        from: line.from + diagnostic.from,
        to: line.from + diagnostic.to,
        severity: diagnostic.severity,
        message: diagnostic.code,
        lineText: line.text,
        diagnostic,
        getFixes: createLazyValue(() => getFixes(line.text, diagnostic, context)),
      })),
  );
}

/** A half-typed name that has completions, or an argument that is still to come, is not yet a mistake. */
function isBeingTyped(state: EditorState, line: Line, { code, from, to }: Diagnostic): boolean {
  if (!state.field(isTypingField) || line.number !== getCaretLine(state).number) return false;
  const column = state.selection.main.head - line.from;
  const isAtCaret = from <= column && line.text.slice(to, column).trim() === '';
  if (UNFINISHED_LINE_CODES.includes(code)) return isAtCaret || from > column;
  return isAtCaret && state.field(completionField) !== undefined;
}

function needsRefresh({ startState, state, viewportChanged }: ViewUpdate): boolean {
  return (
    viewportChanged ||
    startState.facet(lineContextFacet) !== state.facet(lineContextFacet) ||
    startState.field(isTypingField) !== state.field(isTypingField) ||
    startState.field(completionField) !== state.field(completionField)
  );
}

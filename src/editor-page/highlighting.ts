import type { Line, Range } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { DEFAULT_ENGINE_VERSION } from '../core/catalog/gameVersion';
import { getLineTokens } from '../core/language/getLineTokens';
import type { LineContext } from '../core/language/lineContext';
import { getLinesInRange } from './documentLines';
import { createFunctionLink } from './functionLinks';
import { lineContextFacet } from './languageFacets';

/** Colours the visible lines, and after an edit only the changed ones, whatever the length of the file. */
export const highlighting = ViewPlugin.fromClass(
  class {
    decorations: DecorationSet;

    constructor(view: EditorView) {
      this.decorations = buildDecorations(view);
    }

    update(update: ViewUpdate): void {
      const { view, startState, state } = update;
      const hasNewContext = startState.facet(lineContextFacet) !== state.facet(lineContextFacet);
      if (update.viewportMoved || hasNewContext) this.decorations = buildDecorations(view);
      else if (update.docChanged) this.decorations = updateChangedLines(this.decorations, update);
    }
  },
  { decorations: (plugin) => plugin.decorations },
);

function buildDecorations({ state, viewport }: EditorView): DecorationSet {
  const context = state.facet(lineContextFacet);
  return Decoration.set(getLinesInRange(state.doc, viewport).flatMap((line) => decorateLine(line, context)));
}

function updateChangedLines(decorations: DecorationSet, { changes, state, view }: ViewUpdate): DecorationSet {
  const context = state.facet(lineContextFacet);
  let updatedDecorations = decorations.map(changes);
  changes.iterChangedRanges((_oldFrom, _oldTo, newFrom, newTo) => {
    const from = Math.max(state.doc.lineAt(newFrom).from, view.viewport.from);
    const to = Math.min(state.doc.lineAt(newTo).to, view.viewport.to);
    if (from > to) return;
    updatedDecorations = updatedDecorations.update({
      filterFrom: from,
      filterTo: to,
      filter: () => false,
      add: getLinesInRange(state.doc, { from, to }).flatMap((line) => decorateLine(line, context)),
    });
  });
  return updatedDecorations;
}

function decorateLine(line: Line, context: LineContext | undefined): Range<Decoration>[] {
  return getLineTokens(line.text, context?.engineVersion ?? DEFAULT_ENGINE_VERSION).map((token) => {
    const link =
      context && token.kind === 'function' ? createFunctionLink(line.text, token, context) : undefined;
    const mark = link ?? Decoration.mark({ class: `cm-token-${token.kind}` });
    return mark.range(line.from + token.from, line.from + token.to);
  });
}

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

/** Colours the visible lines only, so its cost does not depend on the length of the file. */
export const highlighting = ViewPlugin.fromClass(
  class {
    decorations: DecorationSet;

    constructor(view: EditorView) {
      this.decorations = buildDecorations(view);
    }

    update({ view, docChanged, viewportChanged, transactions }: ViewUpdate): void {
      const isReconfigured = transactions.some((transaction) => transaction.reconfigured);
      if (docChanged || viewportChanged || isReconfigured) this.decorations = buildDecorations(view);
    }
  },
  { decorations: (plugin) => plugin.decorations },
);

function buildDecorations({ state, viewport }: EditorView): DecorationSet {
  const context = state.facet(lineContextFacet);
  return Decoration.set(getLinesInRange(state.doc, viewport).flatMap((line) => decorateLine(line, context)));
}

function decorateLine(line: Line, context: LineContext | undefined): Range<Decoration>[] {
  return getLineTokens(line.text, context?.engineVersion ?? DEFAULT_ENGINE_VERSION).map((token) => {
    const link =
      context && token.kind === 'function' ? createFunctionLink(line.text, token, context) : undefined;
    const mark = link ?? Decoration.mark({ class: `cm-token-${token.kind}` });
    return mark.range(line.from + token.from, line.from + token.to);
  });
}

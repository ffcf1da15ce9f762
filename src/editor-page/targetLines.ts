import { type EditorState, RangeSet, StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, gutterLineClass, GutterMarker } from '@codemirror/view';
import type { TextRange } from '../core/language/textRange';
import { getLinesInRange, getNearestLine } from './documentLines';
import type { LineRange } from './protocol';

const CLASS_NAME = 'cm-targetLine';

class TargetGutterMarker extends GutterMarker {
  override elementClass = CLASS_NAME;
}

const lineDecoration = Decoration.line({ class: CLASS_NAME });
const gutterMarker = new TargetGutterMarker();

export const setTargetLines = StateEffect.define<LineRange | null>();

/** The tinted range in which a learner writes. It grows with the text typed at either end. */
export const targetLinesField = StateField.define<TextRange | null>({
  create: () => null,
  update(range, { effects, changes, newDoc }) {
    for (const effect of effects) {
      if (!effect.is(setTargetLines)) continue;
      const lines = effect.value;
      return (
        lines && {
          from: getNearestLine(newDoc, lines.firstLine).from,
          to: getNearestLine(newDoc, lines.lastLine).to,
        }
      );
    }
    return range && { from: changes.mapPos(range.from, -1), to: changes.mapPos(range.to, 1) };
  },
  provide: (field) => [
    EditorView.decorations.compute([field], (state) =>
      Decoration.set(getTargetLineOffsets(state).map((offset) => lineDecoration.range(offset))),
    ),
    gutterLineClass.compute([field], (state) =>
      RangeSet.of(getTargetLineOffsets(state).map((offset) => gutterMarker.range(offset))),
    ),
  ],
});

function getTargetLineOffsets(state: EditorState): number[] {
  const range = state.field(targetLinesField);
  return range ? getLinesInRange(state.doc, range).map((line) => line.from) : [];
}

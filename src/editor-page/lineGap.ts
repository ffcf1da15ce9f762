import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { getNearestLine } from './documentLines';
import type { LineGap } from './protocol';

export const setLineGap = StateEffect.define<LineGap | null>();

/** Empty space below one line, so that the app's problem card covers no code. */
export const lineGapField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(decorations, { effects, changes, newDoc }) {
    const gap = effects.find((effect) => effect.is(setLineGap))?.value;
    if (gap === undefined) return decorations.map(changes);
    if (gap === null) return Decoration.none;
    const decoration = Decoration.widget({ widget: new GapWidget(gap.height), block: true, side: 1 });
    return Decoration.set(decoration.range(getNearestLine(newDoc, gap.line).to));
  },
  provide: (field) => EditorView.decorations.from(field),
});

class GapWidget extends WidgetType {
  constructor(private readonly height: number) {
    super();
  }

  override toDOM(): HTMLElement {
    const element = document.createElement('div');
    element.style.height = `${this.height}px`;
    return element;
  }
}

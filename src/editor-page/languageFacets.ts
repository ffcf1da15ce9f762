import { Facet } from '@codemirror/state';
import type { CompletionContext } from '../core/language/completion/completion';
import type { LineContext } from '../core/language/lineContext';

/** Undefined in a file that is not a function. */
export const lineContextFacet = defineOptionalFacet<LineContext>();

/** Undefined in a file that is not a function. */
export const completionContextFacet = defineOptionalFacet<CompletionContext>();

function defineOptionalFacet<Value>(): Facet<Value | undefined, Value | undefined> {
  return Facet.define({ combine: (values) => values[0] });
}

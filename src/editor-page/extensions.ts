import { history } from '@codemirror/commands';
import { Compartment, EditorState, type Extension, type StateEffect } from '@codemirror/state';
import {
  type BlockInfo,
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
  placeholder,
} from '@codemirror/view';
import { bracketClosing } from './brackets';
import { completionField } from './completion';
import { createKeymap } from './createKeymap';
import { diagnostics } from './diagnostics';
import { findExtension } from './find';
import { handleFunctionLinks } from './functionLinks';
import { highlighting } from './highlighting';
import { isTypingField } from './isTypingField';
import { completionContextFacet, lineContextFacet } from './languageFacets';
import { lineGapField } from './lineGap';
import type { DocumentLanguage, PageConfiguration, PageEvent } from './protocol';
import { completionSpacing } from './completionSpacing';
import { targetLinesField } from './targetLines';
import { editorTheme } from './theme';

const configurationCompartment = new Compartment();

/** Leaves out CodeMirror's drawn selection, so that the system's caret, handles and magnifier work. */
export function createExtensions(postEvent: (event: PageEvent) => void): Extension {
  return [
    editorTheme,
    history(),
    highlightSpecialChars(),
    highlightActiveLine(),
    highlightActiveLineGutter(),
    diagnostics,
    lineNumbers({ domEventHandlers: { mousedown: moveCaretToLineEnd } }),
    // Snippet fields with the same number are edited together.
    EditorState.allowMultipleSelections.of(true),
    EditorView.clickAddsSelectionRange.of(() => false),
    isTypingField,
    completionField,
    completionSpacing,
    bracketClosing,
    findExtension,
    targetLinesField,
    lineGapField,
    handleFunctionLinks((functionName) => postEvent({ kind: 'functionCallPressed', functionName })),
    createKeymap((shortcutId) => postEvent({ kind: 'shortcutPressed', shortcutId })),
    configurationCompartment.of([]),
  ];
}

export function createConfigurationEffect(
  { appearance, labels, isReadOnly = false, lineContext, completionContext }: PageConfiguration,
  language: DocumentLanguage,
): StateEffect<unknown> {
  const functionExtensions = [
    lineContextFacet.of(lineContext),
    completionContextFacet.of(completionContext),
    EditorState.languageData.of(() => [{ commentTokens: { line: '#' } }]),
    labels && !isReadOnly ? placeholder(labels.emptyFunction) : [],
  ];
  return configurationCompartment.reconfigure([
    EditorState.readOnly.of(isReadOnly),
    EditorView.contentAttributes.of({
      'aria-label': labels?.textArea ?? '',
      tabindex: '0',
      inputmode: isReadOnly ? 'none' : 'text',
    }),
    appearance?.hasSoftWrap ? EditorView.lineWrapping : [],
    // The tokenizer colours text that is not a command by its JSON strings, numbers and brackets.
    language === 'text' ? [] : highlighting,
    language === 'function' ? functionExtensions : [],
  ]);
}

function moveCaretToLineEnd(view: EditorView, line: BlockInfo): boolean {
  view.dispatch({ selection: { anchor: line.to } });
  view.focus();
  return true;
}

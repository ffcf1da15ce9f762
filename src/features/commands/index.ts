export { describeDiagnostic } from './diagnostics/describeDiagnostic';
export { describeFix } from './diagnostics/describeFix';
export { describeCompletion } from './help/describeCompletion';
export { findCommandHelp } from './help/findCommandHelp';
export { getSnippetText } from '../../core/language/completion/getSnippetText';
export { listSnippets } from './snippets/listSnippets';
export { searchSnippets } from './snippets/searchSnippets';
export { type Snippet, SNIPPET_TAG_TITLES, SNIPPET_TAGS, type SnippetTag } from './snippets/snippet';

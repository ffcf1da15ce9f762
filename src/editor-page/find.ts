import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { TextRange } from '../core/language/textRange';
import { type FindQuery, type FindStatus, MAX_MATCH_COUNT } from './protocol';

/** CodeMirror marks matches only while its panel is open. The app draws the find bar, so the panel is empty. */
export const findExtension = search({ createPanel: () => ({ dom: document.createElement('div') }) });

/** Marks the matches of `query`. A null `query` ends the search. */
export function setFindQuery(view: EditorView, query: FindQuery | null): void {
  if (query === null) {
    closeSearchPanel(view);
    return;
  }
  const searchQuery = new SearchQuery({
    search: query.searchText,
    replace: query.replacementText,
    caseSensitive: query.isCaseSensitive,
    literal: true,
  });
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(searchQuery) });
}

/** Unlike `findNext`, this stays on a match that is being typed. */
export function selectNearestMatch(view: EditorView): void {
  const [nextMatch] = iterateMatches(view.state, view.state.selection.main.from);
  const [match] = nextMatch ? [nextMatch] : iterateMatches(view.state, 0);
  if (match) view.dispatch({ selection: { anchor: match.from, head: match.to }, scrollIntoView: true });
}

export function getFindStatus(state: EditorState): FindStatus | undefined {
  if (!searchPanelOpen(state)) return undefined;
  const selection = state.selection.main;
  let matchCount = 0;
  let matchNumber = 0;
  for (const match of iterateMatches(state, 0)) {
    matchCount += 1;
    if (match.from === selection.from && match.to === selection.to) matchNumber = matchCount;
    if (matchCount === MAX_MATCH_COUNT) break;
  }
  return { matchCount, matchNumber };
}

function* iterateMatches(state: EditorState, startOffset: number): Generator<TextRange> {
  const query = getSearchQuery(state);
  if (!query.valid) return;
  const cursor = query.getCursor(state, startOffset);
  for (let result = cursor.next(); !result.done; result = cursor.next()) yield result.value;
}

import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  replaceAll,
  search,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';

import type { SearchOptions, SearchResult } from './bridge';

const MAX_COUNTED_MATCHES = 10_000;

/** CodeMirror highlights matches only while a panel is open, so it gets an empty one. */
export const searchExtension = search({
  createPanel: () => ({ dom: document.createElement('div') }),
  scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center', xMargin: 48 }),
});

/**
 * Plain text is searched as an escaped regular expression. That is many times faster than
 * CodeMirror's string search, which also matches look-alike characters.
 */
function createQuery({ pattern, replacement, isCaseSensitive, isRegex }: SearchOptions) {
  return new SearchQuery({
    search: isRegex ? pattern : pattern.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    replace: isRegex ? replacement : replacement.replaceAll('$', '$$$$'),
    caseSensitive: isCaseSensitive,
    regexp: true,
    literal: !isRegex,
  });
}

export function applySearchOptions(view: EditorView, options: SearchOptions | null): void {
  if (!options) {
    closeSearchPanel(view);
    return;
  }
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(createQuery(options)) });
}

/** Selects the first match at or after the selection's start, as the user types the pattern. */
export function selectNearestMatch(view: EditorView): void {
  const { state } = view;
  const query = getSearchQuery(state);
  if (!query.valid) return;
  let match = query.getCursor(state, state.selection.main.from).next();
  if (match.done) match = query.getCursor(state).next();
  if (match.done) return;
  view.dispatch({
    selection: { anchor: match.value.from, head: match.value.to },
    effects: EditorView.scrollIntoView(match.value.to, { y: 'center', xMargin: 48 }),
  });
}

export function getSearchResult(state: EditorState, maxCount = MAX_COUNTED_MATCHES): SearchResult {
  const query = getSearchQuery(state);
  const isValid = query.valid || query.search === '';
  const result = { isValid, matchCount: 0, hasMoreMatches: false, selectedNumber: 0 };
  if (!query.valid) return result;
  const selection = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (result.matchCount === maxCount) return { ...result, hasMoreMatches: true };
    result.matchCount += 1;
    const isSelected = match.value.from === selection.from && match.value.to === selection.to;
    if (isSelected) result.selectedNumber = result.matchCount;
  }
  return result;
}

/** Returns the number of replacements. */
export function replaceAllMatches(view: EditorView): number {
  const { matchCount } = getSearchResult(view.state, Infinity);
  if (matchCount > 0) replaceAll(view);
  return matchCount;
}

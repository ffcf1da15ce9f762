import { getSnippetText } from '../../../core/language/completion/getSnippetText';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { Snippet, SnippetTag } from './snippet';

/** Returns the snippets with `tag` whose title or code has every word of `query`. Title matches come first. */
export function searchSnippets(snippets: readonly Snippet[], query: string, tag?: SnippetTag): Snippet[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const hasEveryWord = (text: string): boolean => {
    const searchText = normalizeSearchText(text);
    return words.every((word) => searchText.includes(word));
  };
  const matches = snippets
    .filter(({ tags }) => tag === undefined || tags.includes(tag))
    .filter(({ title, body }) => hasEveryWord(`${title} ${getSnippetText(body)}`));
  return [
    ...matches.filter(({ title }) => hasEveryWord(title)),
    ...matches.filter(({ title }) => !hasEveryWord(title)),
  ];
}

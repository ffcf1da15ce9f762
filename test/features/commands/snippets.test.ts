import { createLineContext, validateLine } from '../../../src/core/language';
import { createPackSource } from '../../../src/core/pack/packSource';
import {
  getSnippetText,
  listSnippets,
  searchSnippets,
  SNIPPET_TAGS,
  type SnippetTag,
} from '../../../src/features/commands';
import { getBlockCounts, getChatTexts } from '../../core/simulator/simulateCode';
import { i18n } from '../../support/i18n';

const snippets = listSnippets(i18n);
const context = createLineContext(createPackSource({}));

function getDefaultText(id: string) {
  return getSnippetText(snippets.find((snippet) => snippet.id === id)!.body);
}

function searchIds(query: string, tag?: SnippetTag) {
  return searchSnippets(snippets, query, tag).map(({ id }) => id);
}

describe('the snippets', () => {
  it.each(['id', 'title', 'body'] as const)('have 80 distinct values of %s', (field) => {
    expect(new Set(snippets.map((snippet) => snippet[field])).size).toBe(80);
  });

  it.each(snippets)('have no diagnostic in $id with its defaults', ({ body }) => {
    expect(
      getSnippetText(body)
        .split('\n')
        .flatMap((line) => validateLine(line, context)),
    ).toEqual([]);
  });

  it('each have a first tab stop', () => {
    expect(snippets.filter(({ body }) => !body.includes('${1:'))).toEqual([]);
  });

  it('give linked fields the same default', () => {
    const inconsistent = snippets.filter(
      ({ body }) => new Set(body.match(/\$\{\d+:/g)).size !== new Set(body.match(/\$\{\d+:[^}]*/g)).size,
    );
    expect(inconsistent).toEqual([]);
  });

  it('cover every tag', () => {
    expect(new Set(snippets.flatMap(({ tags }) => tags))).toEqual(new Set(SNIPPET_TAGS));
  });
});

describe('in the simulator', () => {
  it('the pyramid has three layers under its top', () => {
    expect(getBlockCounts(getDefaultText('pyramid'))).toEqual({ sandstone: 49 + 25 + 9, gold_block: 1 });
  });

  it('the timer fires every 100 ticks', () => {
    const options = {
      functions: { timer: getDefaultText('timer') },
      tickFunctions: ['timer'],
      tickCount: 250,
    };
    expect(getChatTexts('', options)).toHaveLength(2);
  });
});

describe('searchSnippets', () => {
  it('returns every snippet for an empty query', () => {
    expect(searchIds(' ')).toHaveLength(80);
  });

  it('matches words in any order and letter case', () => {
    expect(searchIds('CHEST treasure')).toEqual(['treasure-chest']);
  });

  it('ignores accents', () => {
    expect(searchIds('pyrámid')).toEqual(['pyramid']);
  });

  it('matches a Turkish dotless i with its capital', () => {
    expect(searchSnippets([{ ...snippets[0]!, title: 'Işık' }], 'ışık')).toHaveLength(1);
  });

  it('puts a match in the title before one in the code', () => {
    expect(searchIds('treasure')).toEqual(['treasure-chest', 'name-message']);
  });

  it('filters by tag', () => {
    expect(searchIds('treasure', 'messages')).toEqual(['name-message']);
  });
});

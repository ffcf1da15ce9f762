import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips, Icon, NoMatches, SearchInput, Sheet, spacing, Text, Touchable } from '../../../../ui';
import {
  getSnippetText,
  searchSnippets,
  SNIPPET_TAG_TITLES,
  SNIPPET_TAGS,
  type SnippetTag,
} from '../../../commands';
import { HighlightedCode } from '../HighlightedCode';
import type { PaneSheetProps } from '../usePaneTools';
import { useSnippets } from '../useSnippets';
import { CodeBlock } from './CodeBlock';

interface SnippetSheetProps extends PaneSheetProps {
  readonly isReadOnly: boolean;
}

const ESTIMATED_ROW_HEIGHT = 120;

export function SnippetSheet({ isReadOnly, onInsert, ...sheetProps }: SnippetSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps} title={t`Snippets`} layout="fill">
      <SnippetPicker isReadOnly={isReadOnly} onInsert={onInsert} />
    </Sheet>
  );
}

function SnippetPicker({
  isReadOnly,
  onInsert,
}: Pick<SnippetSheetProps, 'isReadOnly' | 'onInsert'>): ReactNode {
  const { t } = useLingui();
  const snippets = useSnippets();
  const [query, setQuery] = useState('');
  const [selectedTag, setSelectedTag] = useState<SnippetTag>();
  const matches = useMemo(() => searchSnippets(snippets, query, selectedTag), [snippets, query, selectedTag]);

  function clearFilters(): void {
    setQuery('');
    setSelectedTag(undefined);
  }

  return (
    <>
      <SearchInput label={t`Search`} value={query} onChangeText={setQuery} style={styles.search} />
      <FilterChips
        label={t`Topic`}
        options={SNIPPET_TAGS}
        titles={SNIPPET_TAG_TITLES}
        value={selectedTag}
        onChange={setSelectedTag}
        style={styles.tags}
      />
      <LegendList
        key={`${selectedTag}/${query}`}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { title, body } }) => (
          <Touchable disabled={isReadOnly} onPress={() => onInsert(body)} style={styles.row}>
            <View style={styles.rowHeader}>
              <Text variant="label" style={styles.fill}>
                {title}
              </Text>
              <Icon icon={Plus} color="accent" />
            </View>
            <CodeBlock>
              <HighlightedCode text={getSnippetText(body)} numberOfLines={3} />
            </CodeBlock>
          </Touchable>
        )}
        ListEmptyComponent={<NoMatches onShowAll={clearFilters} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  tags: { paddingVertical: spacing.xs },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  rowHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

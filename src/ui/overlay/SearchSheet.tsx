import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { searchNames } from '../../core/language/completion/searchNames';
import { ListRow, type ListRowProps } from '../ListRow';
import { NoMatches } from '../NoMatches';
import { SearchInput } from '../SearchInput';
import { spacing } from '../theme/tokens';
import { Sheet } from './Sheet';

export interface SearchSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  readonly names: readonly string[];
  readonly getRowProps?: (name: string) => Partial<ListRowProps>;
  readonly autoFocus?: boolean;
  /** Called after `onClose`. */
  readonly onSelect: (name: string) => void;
  readonly onClose: () => void;
}

/** Picks one of many names by fuzzy search. The return key picks the best match. */
export function SearchSheet(props: SearchSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} layout="fill" onClose={props.onClose}>
      <SearchList {...props} />
    </Sheet>
  );
}

function SearchList({ names, getRowProps, autoFocus, onSelect, onClose }: SearchSheetProps): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const matchedNames = useMemo(
    () => searchNames(names, query.trim()).map(({ name }) => name),
    [names, query],
  );

  function selectName(name: string | undefined): void {
    if (name === undefined) return;
    onClose();
    onSelect(name);
  }

  return (
    <>
      <SearchInput
        label={t`Search`}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => selectName(matchedNames[0])}
        autoFocus={autoFocus}
        style={styles.input}
      />
      <LegendList
        data={matchedNames}
        keyExtractor={(name) => name}
        renderItem={({ item: name }) => (
          <ListRow title={name} {...getRowProps?.(name)} onPress={() => selectName(name)} />
        )}
        ListEmptyComponent={<NoMatches />}
        keyboardShouldPersistTaps="handled"
        recycleItems
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flex: 1 },
});

import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type CommandSpec, listCommands, MAX_FUNCTION_PERMISSION_LEVEL } from '../../../../core/catalog';
import { normalizeSearchText } from '../../../../core/text/normalizeSearchText';
import { ListRow, NoMatches, SearchInput, spacing } from '../../../../ui';
import { findCommandHelp } from '../../../commands';

const ESTIMATED_ROW_HEIGHT = 60;

/** The commands that a function may run, searchable by name and description. */
export function CommandList({ onSelect }: { readonly onSelect: (commandName: string) => void }): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query.trim());
  const matches = listCommands()
    .filter(({ permissionLevel }) => permissionLevel <= MAX_FUNCTION_PERMISSION_LEVEL)
    .sort(compareCommands)
    .map(({ name }) => {
      const help = findCommandHelp(name);
      return { name, description: help ? t(help.description) : '' };
    })
    .filter(({ name, description }) => normalizeSearchText(`${name} ${description}`).includes(searchText));

  return (
    <>
      <SearchInput label={t`Search`} value={query} onChangeText={setQuery} style={styles.search} />
      <LegendList
        key={searchText}
        data={matches}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, description } }) => (
          <ListRow title={name} subtitle={description} hasChevron onPress={() => onSelect(name)} />
        )}
        ListEmptyComponent={<NoMatches onShowAll={() => setQuery('')} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

/** Alphabetical, with Education's commands last. */
function compareCommands(first: CommandSpec, second: CommandSpec): number {
  return (
    Number(first.isEducationOnly) - Number(second.isEducationOnly) || (first.name < second.name ? -1 : 1)
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flex: 1 },
});

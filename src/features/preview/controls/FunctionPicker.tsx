import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import FileCode from 'lucide-react-native/icons/file-code';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListRow, SearchInput, spacing } from '../../../ui';
import { useProjectValue, type OpenProject } from '../../storage';

export interface FunctionPickerProps {
  readonly project: OpenProject;
  readonly selectedName: string | undefined;
  readonly onSelect: (functionName: string) => void;
}

/** A searchable list of a project's functions, for a sheet with the `fill` layout. */
export function FunctionPicker({ project, selectedName, onSelect }: FunctionPickerProps): ReactNode {
  const { t } = useLingui();
  const { functions } = useProjectValue(project, 'source');
  const [query, setQuery] = useState('');
  const names = useMemo(
    () =>
      [...functions.keys()].filter((name) => name.toLowerCase().includes(query.trim().toLowerCase())).sort(),
    [functions, query],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchInput label={t`Search`} value={query} onChangeText={setQuery} />
      </View>
      <LegendList
        data={names}
        extraData={selectedName}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyExtractor={(name) => name}
        renderItem={({ item: name }) => (
          <ListRow
            icon={FileCode}
            title={name}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        )}
        ListEmptyComponent={<EmptyState title={t`Nothing found`} description={t`Try another word.`} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

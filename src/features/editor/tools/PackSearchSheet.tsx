import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Replace from 'lucide-react-native/icons/replace';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  MAX_MATCH_COUNT,
  planReplacement,
  searchPack,
  type SearchQuery,
} from '../../../core/editing/searchPack';
import {
  Button,
  IconButton,
  NoMatches,
  SearchInput,
  Sheet,
  spacing,
  Text,
  TextInput,
  useHasLargeText,
  useTaskResult,
} from '../../../ui';
import { useProjectValue, useUndoableChanges } from '../../storage';
import { usePackPlanner } from '../workspace/usePackPlanner';
import { useToolSheet, useWorkspace } from '../workspace/useWorkspace';
import { LocationList } from './LocationList';

const SEARCH_DELAY_MS = 120;

/** Keeps the query while closed, so that the user can visit one match after another. */
export function PackSearchSheet(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState<SearchQuery>({ text: '', isCaseSensitive: false });
  return (
    <Sheet {...useToolSheet('search')} title={t`Find in pack`} layout="fill">
      <View style={styles.row}>
        <SearchInput
          label={t`Find`}
          value={query.text}
          onChangeText={(text) => setQuery({ ...query, text })}
          autoFocus={query.text === ''}
          isCode
          style={styles.input}
        />
        <IconButton
          icon={CaseSensitive}
          label={t`Match case`}
          variant="secondary"
          isChecked={query.isCaseSensitive}
          onPress={() => setQuery({ ...query, isCaseSensitive: !query.isCaseSensitive })}
        />
      </View>
      <SearchResults query={query} />
    </Sheet>
  );
}

function SearchResults({ query }: { readonly query: SearchQuery }): ReactNode {
  const { t } = useLingui();
  const { project } = useWorkspace();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const createTask = useCallback(() => searchPack(project, query), [project, query]);
  const { result: matches = [], isRunning } = useTaskResult(createTask, SEARCH_DELAY_MS);
  const matchCount = matches.length;
  return (
    <>
      {!isReadOnly && <ReplaceRow query={query} isDisabled={matchCount === 0 || isRunning} />}
      {matchCount > 0 && (
        <>
          <Text variant="caption" color="textMuted" style={styles.summary}>
            {matchCount === MAX_MATCH_COUNT
              ? t`There are more matches than this list can show.`
              : t`${plural(matchCount, { one: '# match', other: '# matches' })}`}
          </Text>
          <LocationList locations={matches} />
        </>
      )}
      {matchCount === 0 && !isRunning && query.text !== '' && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <NoMatches />
        </ScrollView>
      )}
    </>
  );
}

function ReplaceRow({
  query,
  isDisabled,
}: {
  readonly query: SearchQuery;
  readonly isDisabled: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { project, toolDialog } = useWorkspace();
  const { isPlanning, runPlan } = usePackPlanner(project);
  const applyUndoableChanges = useUndoableChanges(project);
  const hasLargeText = useHasLargeText();
  const [replacement, setReplacement] = useState('');

  function replaceAll(): void {
    runPlan(
      () => planReplacement(project, query, replacement),
      (changes) => {
        const fileCount = changes.length;
        toolDialog.closeDialog();
        applyUndoableChanges(
          changes,
          t`${plural(fileCount, { one: 'Changed # file', other: 'Changed # files' })}`,
        );
      },
    );
  }

  return (
    <View style={styles.row}>
      <TextInput
        label={t`Replace with`}
        placeholder={t`Replace with`}
        icon={Replace}
        value={replacement}
        onChangeText={setReplacement}
        isCode
        style={styles.input}
      />
      <Button
        variant="tonal"
        accessibilityLabel={t`Replace all`}
        isDisabled={isDisabled}
        isBusy={isPlanning}
        onPress={replaceAll}
        style={styles.replaceButton}
      >
        {hasLargeText ? t`All` : t`Replace all`}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  input: { flex: 1 },
  replaceButton: { maxWidth: '50%' },
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

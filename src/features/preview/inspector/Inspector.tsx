import { LegendList } from '@legendapp/list/react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SimulationResult } from '../../../core/simulator';
import { EmptyState, SegmentedControl, spacing } from '../../../ui';
import { ARTWORK } from '../../../ui/artwork';
import { listChatRows, listEntityRows, listScoreRows, listWorldRows } from './inspectorRows';
import { InspectorRowView } from './InspectorRowView';

const TABS = {
  entities: { label: msg`Entities`, listRows: listEntityRows },
  scores: { label: msg`Scores`, listRows: listScoreRows },
  chat: { label: msg`Chat`, listRows: listChatRows },
  world: { label: msg`World`, listRows: listWorldRows },
};

type TabName = keyof typeof TABS;

const TAB_NAMES = Object.keys(TABS) as TabName[];

/** The state of the game that the 3D view cannot show. */
export function Inspector({ result }: { readonly result: SimulationResult }): ReactNode {
  const { t, i18n } = useLingui();
  const [tabName, setTabName] = useState<TabName>('entities');
  const rows = useMemo(() => TABS[tabName].listRows(result, i18n), [tabName, result, i18n]);
  const options = TAB_NAMES.map((name) => ({ value: name, label: t(TABS[name].label) }));
  const commandName = tabName === 'scores' ? 'scoreboard' : 'say';
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl label={t`Inspector`} options={options} value={tabName} onChange={setTabName} />
      </View>
      <LegendList
        key={tabName}
        data={rows}
        recycleItems
        keyExtractor={(_, rowIndex) => String(rowIndex)}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <InspectorRowView row={item} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            artwork={ARTWORK.emptyScene}
            title={t`Nothing to show yet`}
            description={t`Try the ${commandName} command.`}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingBottom: spacing.lg },
});

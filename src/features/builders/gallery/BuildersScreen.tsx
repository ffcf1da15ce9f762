import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BuilderKind } from '../../../core/builders';
import type { ScreenProps } from '../../../navigation/routes';
import { Screen, ScreenHeader, ScrollPage, spacing, useIsWide } from '../../../ui';
import { useProGate } from '../../purchases';
import { ProjectLoader, SaveNotice, useProject } from '../../storage';
import { BUILDER_ENTRIES } from '../builderEntries';
import { BuilderCard } from './BuilderCard';
import { RunList } from './RunList';

/** From this font scale, a title no longer fits a card of the usual width. */
const LARGE_FONT_SCALE = 1.3;
const CELL_PADDING = spacing.md / 2;

export function BuildersScreen({ navigation, route }: ScreenProps<'Builders'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useLingui();
  const { isPro, requestPro } = useProGate();
  const projectName = useProject(projectId)?.name;
  const { width, height, fontScale } = useWindowDimensions();
  const usualColumnCount = useIsWide() && width > height ? 4 : 2;
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const columnCount = hasLargeText ? usualColumnCount / 2 : usualColumnCount;

  async function openBuilder(kind: BuilderKind, runId?: string): Promise<void> {
    if (await requestPro('builders')) navigation.navigate('Builder', { projectId, kind, runId });
  }

  return (
    <ProjectLoader projectId={projectId}>
      {(project) => (
        <Screen>
          <ScreenHeader title={t`Builders`} subtitle={projectName} onBack={navigation.goBack} />
          <ScrollPage isFullWidth>
            <SaveNotice project={project} />
            <View style={styles.grid}>
              {BUILDER_ENTRIES.map((entry) => (
                <View key={entry.kind} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <BuilderCard entry={entry} isLocked={!isPro} onPress={() => void openBuilder(entry.kind)} />
                </View>
              ))}
            </View>
            <RunList project={project} onOpenRun={({ kind, id }) => void openBuilder(kind, id)} />
          </ScrollPage>
        </Screen>
      )}
    </ProjectLoader>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

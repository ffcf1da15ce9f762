import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing, useIsWide, usePageMargin } from '../../ui';
import type { Project } from '../storage';
import { ProjectCard } from './card/ProjectCard';

const MIN_PHONE_COLUMN_WIDTH = 160;
const MIN_TABLET_COLUMN_WIDTH = 208;
const MIN_WIDE_CARD_WIDTH = 270;
const MAX_COLUMN_COUNT = 3;
const ESTIMATED_ROW_HEIGHT = 240;

interface ProjectGridProps {
  readonly projects: readonly Project[];
  readonly header: ReactElement;
  readonly footer: ReactElement;
  readonly onOpenMenu: (project: Project) => void;
}

/** Virtualizes whole rows, so that the cards of a row share one height. */
export function ProjectGrid({ projects, header, footer, onOpenMenu }: ProjectGridProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const margin = usePageMargin();
  const gap = useIsWide() ? spacing.lg : spacing.md;
  const { columnCount, hasWideCards } = useGridLayout();
  const rows = Array.from({ length: Math.ceil(projects.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => projects[rowIndex * columnCount + columnIndex]),
  );

  return (
    <LegendList
      data={rows}
      extraData={`${gap} ${hasWideCards}`}
      keyExtractor={(_, rowIndex) => String(rowIndex)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingLeft: margin,
        paddingRight: margin,
        paddingBottom: bottom + spacing.xl,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { gap, paddingBottom: gap }]}>
          {row.map((project, columnIndex) =>
            project ? (
              <ProjectCard key={project.id} project={project} isWide={hasWideCards} onOpenMenu={onOpenMenu} />
            ) : (
              <View key={columnIndex} style={styles.fill} />
            ),
          )}
        </View>
      )}
      style={styles.fill}
    />
  );
}

/** Larger text gets wider cards. */
function useGridLayout(): { columnCount: number; hasWideCards: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const gridWidth = width - (isWide ? size.sidebarWidth : 0) - 2 * usePageMargin();
  const scaledWidth = gridWidth / Math.max(1, fontScale);
  const minColumnWidth = isWide ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(scaledWidth / minColumnWidth)));
  return { columnCount, hasWideCards: scaledWidth / columnCount >= MIN_WIDE_CARD_WIDTH };
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, fill: { flex: 1 } });

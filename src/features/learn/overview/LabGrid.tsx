import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useIsWide, useTabContentWidth } from '../../../ui';
import type { Lab } from '../content/Lab';
import { LabCard } from './LabCard';

interface LabGridProps {
  readonly kind: Lab['kind'];
  readonly labs: readonly Lab[];
  readonly onRestart: (lab: Lab) => void;
}

/** At a font scale of 1, including the gap. */
const MIN_TILE_WIDTHS = { lab: 240, drill: 176 };
const CELL_PADDING = spacing.md / 2;

/** A list of rows on a phone, and a grid of tiles in a wide window. */
export function LabGrid({ kind, labs, onRestart }: LabGridProps): ReactNode {
  const isWide = useIsWide();
  const contentWidth = useTabContentWidth();
  const minTileWidth = MIN_TILE_WIDTHS[kind] * useWindowDimensions().fontScale;
  const columnCount = isWide ? Math.max(1, Math.floor(contentWidth / minTileWidth)) : 1;
  return (
    <View style={styles.grid}>
      {labs.map((lab) => (
        <View key={lab.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <LabCard lab={lab} isTile={columnCount > 1} onRestart={() => onRestart(lab)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

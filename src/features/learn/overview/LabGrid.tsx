import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../ui';
import type { Lab } from '../content/Lab';
import { LabCard } from './LabCard';

interface LabGridProps {
  readonly labs: readonly Lab[];
  readonly onRestart: (lab: Lab) => void;
}

const MIN_CARD_WIDTH = 320;
const CELL_PADDING = spacing.md / 2;

export function LabGrid({ labs, onRestart }: LabGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale)));
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {labs.map((lab) => (
        <View key={lab.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <LabCard lab={lab} onRestart={() => onRestart(lab)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SimulationResult } from '../../../core/simulator';
import { spacing } from '../../../ui';
import { OverlayPanel } from '../controls/OverlayPanel';
import { HudText } from './HudText';

export interface SidebarScoresProps {
  readonly result: SimulationResult;
  readonly maxRowCount: number;
}

export function SidebarScores({ result: { sidebar }, maxRowCount }: SidebarScoresProps): ReactNode {
  if (sidebar === undefined) return null;
  return (
    <OverlayPanel style={styles.panel}>
      <HudText variant="captionStrong" align="center" numberOfLines={1} text={sidebar.displayName} />
      {sidebar.scores.slice(0, maxRowCount).map(({ holderName, value }, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <HudText numberOfLines={1} text={holderName} style={styles.holderName} />
          <HudText color="error" text={String(value)} />
        </View>
      ))}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '60%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  holderName: { flexShrink: 1 },
});

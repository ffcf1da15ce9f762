import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { SimulationResult } from '../../../core/simulator';
import { spacing } from '../../../ui';
import { OverlayPanel } from '../controls/OverlayPanel';
import { HudText } from './HudText';

export interface TitleOverlayProps {
  readonly result: SimulationResult;
  readonly isLarge?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function TitleOverlay({ result, isLarge = false, style }: TitleOverlayProps): ReactNode {
  const { title, subtitle } = result.screenText;
  if (!title && !subtitle) return null;
  const textProps = { align: 'center', numberOfLines: isLarge ? 3 : 2 } as const;
  return (
    <View style={[styles.container, style]}>
      <OverlayPanel style={styles.panel}>
        {title !== undefined && (
          <HudText {...textProps} variant={isLarge ? 'display' : 'title'} text={title} />
        )}
        {subtitle !== undefined && (
          <HudText {...textProps} variant={isLarge ? 'heading' : 'captionStrong'} text={subtitle} />
        )}
      </OverlayPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, alignItems: 'center', pointerEvents: 'none' },
  panel: { maxWidth: '100%', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

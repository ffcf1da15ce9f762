import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { radius, size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export interface ChipProps {
  readonly label: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** One choice in a row of filters. The touch target is taller than the visible chip. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.accent },
}));

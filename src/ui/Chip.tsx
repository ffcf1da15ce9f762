import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { radius, size, spacing, typography } from './theme/tokens';
import { Touchable } from './Touchable';

export interface ChipProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  /** What `icon` means, for screen readers. */
  readonly accessibilityHint?: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** One choice in a row of filters. The touch target is taller than the visible chip. */
export function Chip({ label, icon, accessibilityHint, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} color={color} size={typography.captionStrong.fontSize} />}
        <Text variant="captionStrong" color={color} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.accent },
}));

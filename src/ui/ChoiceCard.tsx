import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createStyles } from './theme/createStyles';
import { radius, shadow, size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export interface ChoiceCardProps {
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

const BORDER_WIDTH = 2;

/** A radio button the size of a card. */
export function ChoiceCard({ isSelected, onPress, children }: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.content}>{children}</View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'textMuted'}
        size={size.iconLarge}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg - BORDER_WIDTH,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  selectedCard: { borderColor: colors.accent },
  content: { flex: 1, gap: spacing.xs },
}));

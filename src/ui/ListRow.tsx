import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  /** When defined, the row is a radio button. */
  readonly isSelected?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'textMuted'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="row" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} color="accent" />}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});

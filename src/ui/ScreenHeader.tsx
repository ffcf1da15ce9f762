import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useHasLargeText } from './useHasLargeText';
import { useIsShort } from './useIsShort';

export interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  readonly onBack: () => void;
  /** Shows Close instead of Back. */
  readonly isModal?: boolean;
  readonly leading?: ReactNode;
  /** The trailing actions. */
  readonly children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  isModal,
  leading,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const isShort = useIsShort();
  return (
    <View style={styles.header}>
      <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? t`Close` : t`Back`} onPress={onBack} />
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={hasLargeText && !isShort ? 2 : 1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  titles: { flex: 1 },
});

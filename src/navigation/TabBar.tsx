import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radius, size, spacing, Text, Touchable } from '../ui';
import { getTabItems } from './tabItems';

const MAX_LABEL_SCALE = 1.2;

export function TabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: props.insets.bottom }]}>
      {getTabItems(props).map(({ key, label, icon, isSelected, onPress }) => {
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(label)}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon icon={icon} color={color} size={size.iconLarge} />
            </View>
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  iconFrame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedIconFrame: { backgroundColor: colors.accentSurface },
}));

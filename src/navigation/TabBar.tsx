import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Icon, radius, size, spacing, Text, Touchable } from '../ui';
import { getTabItems } from './tabItems';

const MAX_LABEL_SCALE = 1.2;

interface TabBarProps extends BottomTabBarProps {
  /** Whether the tabs run down the left edge instead of along the bottom. */
  readonly isRail: boolean;
}

export function TabBar({ isRail, ...props }: TabBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { top, bottom, left } = props.insets;
  const layoutStyle = isRail
    ? [styles.rail, { width: size.railWidth + left, paddingTop: top, paddingLeft: left }]
    : styles.bar;
  return (
    <View role="tablist" style={[layoutStyle, { paddingBottom: bottom }]}>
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
            style={[styles.tab, !isRail && styles.barTab]}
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
  rail: { justifyContent: 'center', gap: spacing.md, backgroundColor: colors.surface },
  barTab: { flex: 1 },
  tab: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  iconFrame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedIconFrame: { backgroundColor: colors.accentSurface },
}));

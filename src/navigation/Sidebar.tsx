import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ProjectMeter } from '../features/purchases';
import { ARTWORK, createStyles, fontFamily, Icon, radius, size, spacing, Text, Touchable } from '../ui';
import { getTabItems } from './tabItems';

const APP_NAME = 'Command Editor';

export function Sidebar(props: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { top, bottom, left } = props.insets;
  return (
    <View
      style={[
        styles.sidebar,
        { width: size.sidebarWidth + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image source={ARTWORK.logo} alt="" contentFit="contain" style={styles.logo} />
          <Text variant="heading" maxFontSizeMultiplier={1} style={styles.brandName}>
            {APP_NAME}
          </Text>
        </View>
        <View role="tablist" style={styles.tabs}>
          {getTabItems(props).map(({ key, label, icon, isSelected, onPress }) => {
            const color = isSelected ? 'accent' : 'textMuted';
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                onPress={onPress}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon icon={icon} color={color} />
                <Text variant="label" color={color} style={styles.tabLabel}>
                  {t(label)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <ProjectMeter backgroundColor="background" />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: { backgroundColor: colors.surface },
  content: { flexGrow: 1, padding: spacing.md, gap: spacing.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
    paddingVertical: spacing.lg,
  },
  logo: { width: spacing.xxl, height: spacing.xxl },
  brandName: { flex: 1, fontFamily: fontFamily.extraBold },
  tabs: { flexGrow: 1, gap: spacing.xs },
  tab: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  tabLabel: { flex: 1 },
}));

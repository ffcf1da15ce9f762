import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PageTitle, Screen, ScrollPage, spacing } from '../../ui';
import { AboutFooter } from './AboutFooter';
import { GeneralSection } from './GeneralSection';
import { HelpSection } from './HelpSection';
import { PrivacySection } from './PrivacySection';
import { SubscriptionSection } from './SubscriptionSection';
import { ThemeSection } from './ThemeSection';

/** The window's width, sidebar included, at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 1000;

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];
  return (
    <Screen>
      <ScrollPage isFullWidth>
        <PageTitle title={t`Settings`} />
        <View style={[styles.sections, hasTwoColumns && styles.row]}>
          <View style={columnStyle}>
            <SubscriptionSection />
            <ThemeSection />
            <GeneralSection />
          </View>
          <View style={columnStyle}>
            <PrivacySection />
            <HelpSection />
            <AboutFooter />
          </View>
        </View>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

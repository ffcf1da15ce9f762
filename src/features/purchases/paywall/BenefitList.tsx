import { useLingui } from '@lingui/react/macro';
import Earth from 'lucide-react-native/icons/earth';
import Hammer from 'lucide-react-native/icons/hammer';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../../ui';

export function BenefitList(): ReactNode {
  const { t } = useLingui();
  const benefits = [
    { icon: Hammer, label: t`Four builders that write commands for you` },
    { icon: InfinityIcon, label: t`As many projects as you like` },
    { icon: Earth, label: t`Export worlds that are ready to play` },
    { icon: Sparkles, label: t`Every future Pro feature` },
  ];
  return (
    <View role="list" style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={label} role="listitem" style={styles.row}>
          <Icon icon={icon} color="accent" />
          <Text variant="row" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

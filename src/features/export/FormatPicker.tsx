import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Earth from 'lucide-react-native/icons/earth';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import { Badge, ChoiceCard, Icon, spacing, Text } from '../../ui';
import { useProGate } from '../purchases';

export interface FormatPickerProps {
  readonly format: ExportFormat;
  readonly onChange: (format: ExportFormat) => void;
}

const FORMAT_OPTIONS = [
  {
    value: 'mcpack',
    icon: Package,
    title: msg`Pack`,
    description: msg`Add it to any of your worlds.`,
    needsPro: false,
  },
  {
    value: 'mcworld',
    icon: Earth,
    title: msg`World`,
    description: msg`A flat creative world with your pack turned on.`,
    needsPro: true,
  },
] as const;

export function FormatPicker({ format, onChange }: FormatPickerProps): ReactNode {
  const { t } = useLingui();
  const { isPro, requestPro } = useProGate();

  return (
    <View role="radiogroup" aria-label={t`Export as`} style={styles.options}>
      {FORMAT_OPTIONS.map(({ value, icon, title, description, needsPro }) => (
        <ChoiceCard
          key={value}
          isSelected={value === format}
          onPress={async () => {
            if (!needsPro || (await requestPro('worldExport'))) onChange(value);
          }}
        >
          <View style={styles.titleRow}>
            <Icon icon={icon} color={value === format ? 'accent' : 'textMuted'} />
            <Text variant="heading">{t(title)}</Text>
            <Text variant="codeSmall" color="textMuted">
              .{value}
            </Text>
            {needsPro && !isPro && <Badge tone="accent">{t`Pro`}</Badge>}
          </View>
          <Text variant="caption" color="textMuted">
            {t(description)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

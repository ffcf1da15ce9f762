import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedPack } from '../../core/pack/import/importResult';
import { Card, ChoiceCard, spacing, Text } from '../../ui';
import { PackSummary } from '../export';

export interface PackChooserProps {
  readonly packs: readonly ImportedPack[];
  readonly selectedPack: ImportedPack;
  readonly onSelect: (pack: ImportedPack) => void;
}

export function PackChooser({ packs, selectedPack, onSelect }: PackChooserProps): ReactNode {
  const { t } = useLingui();
  if (packs.length === 1) {
    return (
      <Card isPadded>
        <PackSummary name={selectedPack.name} files={selectedPack.files} />
      </Card>
    );
  }
  return (
    <View role="radiogroup" style={styles.options}>
      <Text role="heading" variant="title" style={styles.heading}>{t`Which pack do you want?`}</Text>
      {packs.map((pack, packIndex) => (
        <ChoiceCard key={packIndex} isSelected={pack === selectedPack} onPress={() => onSelect(pack)}>
          <PackSummary name={pack.name} files={pack.files} />
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm }, heading: { marginVertical: spacing.sm } });

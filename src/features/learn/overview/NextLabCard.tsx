import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, useIsWide } from '../../../ui';
import { listLabSummaries } from '../content/labCatalog';
import { findNextLab } from '../progress/labProgress';
import { useProgressTable } from '../progress/useProgress';
import { FeaturedLabCard } from './FeaturedLabCard';
import { LabCard } from './LabCard';

/** Offers the next Lab outside the Learn tab. It renders nothing once all are finished. */
export function NextLabCard(): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const table = useProgressTable();
  const lab = findNextLab(table, listLabSummaries('lab'));
  if (lab === undefined) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {Object.keys(table).length === 0 ? t`New to commands?` : t`Keep learning`}
      </Text>
      {isWide ? <FeaturedLabCard lab={lab} buttonVariant="tonal" /> : <LabCard lab={lab} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });

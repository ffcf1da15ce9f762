import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackDiagnostic } from '../../../core/language';
import { ARTWORK, EmptyState, Icon, LoadingState, Sheet, spacing, Text, TONE_ICONS } from '../../../ui';
import { describeDiagnostic } from '../../commands';
import { usePackDiagnostics } from '../workspace/PackDiagnosticsProvider';
import { useToolSheet } from '../workspace/useWorkspace';
import { LocationList } from './LocationList';

export function ProblemsSheet(): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet {...useToolSheet('problems')} title={t`Problems`} layout="fill">
      <ProblemList />
    </Sheet>
  );
}

function ProblemList(): ReactNode {
  const { t } = useLingui();
  const diagnostics = usePackDiagnostics();
  if (!diagnostics) return <LoadingState label={t`Checking your pack…`} />;
  if (diagnostics.length === 0) return <EmptyState artwork={ARTWORK.success} title={t`No problems found`} />;
  return (
    <LocationList
      locations={diagnostics}
      renderCaption={(diagnostic) => <ProblemMessage diagnostic={diagnostic} />}
    />
  );
}

function ProblemMessage({ diagnostic }: { readonly diagnostic: PackDiagnostic }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" style={styles.message}>
        {t(describeDiagnostic(diagnostic))}
      </Text>
      <Icon icon={TONE_ICONS[diagnostic.severity]} color={diagnostic.severity} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, message: { flex: 1 } });

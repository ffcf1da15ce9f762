import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import { Card, Icon, size, spacing, Text, Touchable, useHasLargeText } from '../../../ui';
import type { LabSummary } from '../content/Lab';
import { describeProgress } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress } from '../progress/useProgress';
import { LabCover } from './LabCover';
import { RestartButton } from './RestartButton';

interface LabCardProps {
  readonly lab: LabSummary;
  /** Puts the cover above the text, instead of beside it. */
  readonly isTile?: boolean;
  /** Adds a restart button once the Lab is started. */
  readonly onRestart?: () => void;
}

export function LabCard({ lab, isTile = false, onRestart }: LabCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const progress = useProgress(lab);
  const hasCover = !useHasLargeText() || isTile;
  const title = t(lab.title);
  const status = describeProgress(i18n, lab, progress);
  const isCompleted = progress.state === 'completed';
  const canRestart = onRestart !== undefined && progress.state !== 'notStarted';
  return (
    <Card style={isTile ? styles.tile : styles.row}>
      <Touchable
        aria-label={`${title}, ${status}`}
        onPress={() => navigation.navigate('Lab', { labId: lab.id })}
        style={isTile ? styles.tile : styles.rowContent}
      >
        {hasCover && <LabCover lab={lab} isTile={isTile} />}
        <View style={isTile ? styles.tileTexts : styles.rowTexts}>
          <Text variant="heading">{title}</Text>
          <View style={styles.status}>
            {isCompleted && <Icon icon={CircleCheck} color="accent" size={size.iconSmall} />}
            <Text variant="caption" color={isCompleted ? 'accent' : 'textMuted'} style={styles.statusText}>
              {status}
            </Text>
          </View>
          {progress.state === 'inProgress' && <LabProgressBar lab={lab} />}
        </View>
        {!canRestart && !isTile && <Icon icon={ChevronRight} color="textMuted" />}
      </Touchable>
      {canRestart && <RestartButton title={title} isFloating={isTile} onPress={onRestart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  tileTexts: { gap: spacing.xs, padding: spacing.md },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  rowContent: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  rowTexts: { flex: 1, gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});

import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import { Card, Icon, IconButton, radius, size, spacing, Text, Touchable } from '../../../ui';
import type { LabSummary } from '../content/Lab';
import { LabCover } from '../LabCover';
import { describeProgress } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress } from '../progress/useProgress';

interface LabCardProps {
  readonly lab: LabSummary;
  /** Adds a restart button once the Lab is started. */
  readonly onRestart?: () => void;
}

export function LabCard({ lab, onRestart }: LabCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const progress = useProgress(lab);
  const title = t(lab.title);
  const status = describeProgress(i18n, lab, progress);
  const isCompleted = progress.state === 'completed';
  const canRestart = onRestart !== undefined && progress.state !== 'notStarted';
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}, ${status}`}
        onPress={() => navigation.navigate('Lab', { labId: lab.id })}
        style={styles.content}
      >
        <LabCover
          lab={lab}

          style={lab.kind === 'lab' ? styles.labCover : styles.drillCover}
        />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <View style={styles.status}>
            {isCompleted && <Icon icon={CircleCheck} color="accent" size={size.iconSmall} />}
            <Text variant="caption" color={isCompleted ? 'accent' : 'textMuted'} style={styles.statusText}>
              {status}
            </Text>
          </View>
          {progress.state === 'inProgress' && <LabProgressBar lab={lab} />}
        </View>
        {!canRestart && <Icon icon={ChevronRight} color="textMuted" />}
      </Touchable>
      {canRestart && <IconButton icon={RotateCcw} label={t`Start “${title}” again`} onPress={onRestart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  labCover: { width: 96, height: 76, borderRadius: radius.small },
  drillCover: { width: 56, height: 56, borderRadius: radius.small },
  texts: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});

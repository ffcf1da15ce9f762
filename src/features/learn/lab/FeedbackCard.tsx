import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  radius,
  spacing,
  Text,
  TONE_COLORS,
  useAnnouncement,
  useHasLargeText,
  useTheme,
  type Tone,
} from '../../../ui';
import { HighlightedCode } from '../../editor';
import type { LabStep } from '../content/Lab';
import type { Feedback } from '../hints/feedback';
import { FixChanges } from './FixChanges';
import { CODE_TAG_PATTERN, LabText } from './LabText';

interface FeedbackCardProps {
  readonly step: LabStep;
  readonly feedback: Feedback;
  readonly onUndoFix: () => void;
  readonly onShowStep: (stepIndex: number) => void;
  readonly onShowLine: (path: string, line: number) => void;
}

const APPEARANCES: Readonly<Record<Feedback['kind'], { tone: Tone; icon: LucideIcon }>> = {
  passed: { tone: 'accent', icon: CircleCheck },
  hint: { tone: 'warning', icon: Lightbulb },
  fixed: { tone: 'neutral', icon: WandSparkles },
};

export function FeedbackCard(props: FeedbackCardProps): ReactNode {
  const { step, feedback } = props;
  const { t } = useLingui();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { tone, icon } = APPEARANCES[feedback.kind];
  const { background, foreground } = TONE_COLORS[tone];
  const headingMessage = findHeading(feedback);
  const heading = headingMessage ? t(headingMessage) : '';
  const { message, code } = feedback.kind === 'hint' ? feedback.hint : { message: step.explanation };

  useAnnouncement(`${heading} ${t(message).replace(CODE_TAG_PATTERN, '')} ${code ?? ''}`.trim());

  return (
    <View role="status" style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={!hasLargeText && styles.row}>
        <View style={styles.message}>
          <Icon icon={icon} color={foreground} />
          <View style={styles.texts}>
            {heading !== '' && (
              <Text variant="label" color={foreground}>
                {heading}
              </Text>
            )}
            <LabText message={message} variant="bodySmall" />
            {code !== undefined && <HighlightedCode text={code} />}
          </View>
        </View>
        <FeedbackButton {...props} />
      </View>
      {feedback.kind === 'fixed' && <FixChanges fix={feedback.fix} />}
    </View>
  );
}

function findHeading(feedback: Feedback): MessageDescriptor | undefined {
  if (feedback.kind === 'passed') return msg`That works!`;
  const isLaterRun = feedback.kind === 'hint' && feedback.difference.runIndex !== undefined;
  return isLaterRun ? msg`One test passed. Here is another.` : undefined;
}

function FeedbackButton({ feedback, onUndoFix, onShowStep, onShowLine }: FeedbackCardProps): ReactNode {
  const { t } = useLingui();
  if (feedback.kind === 'fixed') return <Button variant="surface" onPress={onUndoFix}>{t`Undo`}</Button>;
  const difference = feedback.kind === 'hint' ? feedback.difference : undefined;
  if (difference?.kind === 'earlierStep') {
    return <Button variant="surface" onPress={() => onShowStep(difference.stepIndex)}>{t`Show me`}</Button>;
  }
  if (difference?.kind !== 'invalidLine') return null;
  const { path, line } = difference.diagnostic;
  return <Button variant="surface" onPress={() => onShowLine(path, line)}>{t`Line ${line}`}</Button>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: spacing.xs, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});

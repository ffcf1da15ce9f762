import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../store';
import { Button, Card, spacing, Text } from '../../ui';
import { USAGE_DATA_MESSAGE } from './usageDataMessage';

/** Below the sum of these widths, the answers wrap to their own row. */
const MIN_QUESTION_WIDTH = 280;
const MIN_ANSWERS_WIDTH = 176;

/** Asks once for consent to usage data. Both answers look the same, so that neither is suggested. */
export function UsageConsentCard(): ReactNode {
  const { t } = useLingui();
  const [usageConsent, setUsageConsent] = usePreference('usageConsent');
  if (usageConsent !== 'unasked') return null;

  const question = t`Share anonymous usage data?`;
  return (
    <Card isPadded role="group" aria-label={question} style={styles.card}>
      <View style={styles.question}>
        <Text variant="label">{question}</Text>
        <Text variant="caption" color="textMuted">
          {t(USAGE_DATA_MESSAGE)}
        </Text>
      </View>
      <View style={styles.answers}>
        <Button onPress={() => setUsageConsent('denied')} style={styles.answer}>{t`No`}</Button>
        <Button onPress={() => setUsageConsent('granted')} style={styles.answer}>{t`Yes`}</Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  question: { flexGrow: 10, flexShrink: 1, flexBasis: MIN_QUESTION_WIDTH, gap: spacing.xxs },
  answers: { flexGrow: 1, flexBasis: MIN_ANSWERS_WIDTH, flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1 },
});

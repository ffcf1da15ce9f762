import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStep } from '../../../core/labs';
import { useRootNavigation } from '../../../navigation/routes';
import { Button, Card, spacing, Text, useIsWide } from '../../../ui';
import { COVER_ASPECT_RATIO } from '../content/covers';
import type { Lab } from '../content/Lab';
import { LabCover } from '../LabCover';
import { describeProgress } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress } from '../progress/useProgress';

/** The Lab or drill to do next. */
export function FeaturedLabCard({ lab }: { readonly lab: Lab }): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const progress = useProgress(lab);
  const hasCover = lab.kind === 'lab';
  const isHorizontal = useIsWide() && hasCover;
  const title = t(getStep(lab.steps, progress.stepIndex).title);
  return (
    <Card style={isHorizontal && styles.horizontalCard}>
      {hasCover && <LabCover lab={lab} style={isHorizontal ? styles.sideCover : styles.topCover} />}
      <View style={isHorizontal ? styles.sideContent : styles.bottomContent}>
        <View style={[styles.texts, !isHorizontal && styles.wrappingTexts]}>
          <Text variant="title">{t(lab.title)}</Text>
          <Text variant="bodySmall" color="textMuted">
            {describeProgress(i18n, lab, progress)}
          </Text>
        </View>
        {isHorizontal && (
          <>
            <LabProgressBar lab={lab} />
            <Text color="textMuted">{t`Next: ${title}`}</Text>
          </>
        )}
        <Button variant="primary" onPress={() => navigation.navigate('Lab', { labId: lab.id })}>
          {progress.state === 'notStarted' ? t`Start` : t`Continue`}
        </Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontalCard: { flexDirection: 'row' },
  topCover: { aspectRatio: COVER_ASPECT_RATIO },
  sideCover: { width: '50%', minHeight: 250 },
  bottomContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  sideContent: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  texts: { gap: spacing.xxs },
  wrappingTexts: { flexGrow: 1, flexBasis: '55%' },
});

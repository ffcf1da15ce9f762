import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import {
  Button,
  Card,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useIsWide,
  type ButtonProps,
} from '../../../ui';
import { COVER_ASPECT_RATIO, getCover } from '../content/covers';
import type { LabSummary } from '../content/Lab';
import { describeProgress } from '../progress/describeProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgress } from '../progress/useProgress';
import { RestartButton } from './RestartButton';

interface FeaturedLabCardProps {
  readonly lab: LabSummary;
  readonly buttonVariant: ButtonProps['variant'];
  /** Shown below the progress bar in a wide window. */
  readonly detail?: string;
  /** Adds a restart button once the Lab is started. */
  readonly onRestart?: () => void;
}

/** The Lab or drill to do next. */
export function FeaturedLabCard({ lab, buttonVariant, detail, onRestart }: FeaturedLabCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const progress = useProgress(lab);
  const isWide = useIsWide();
  const hasInlineButton = !useHasLargeText() && !isWide;
  const isStarted = progress.state !== 'notStarted';
  const status = describeProgress(i18n, lab, progress);
  const openLab = (): void => navigation.navigate('Lab', { labId: lab.id });
  return (
    <Card style={isWide && styles.horizontalCard}>
      <View style={isWide && styles.sideCover}>
        <Touchable aria-label={`${t(lab.title)}, ${status}`} onPress={openLab} style={styles.cover}>
          <View style={styles.minCoverSize} />
          <Image source={getCover(lab)} alt="" style={StyleSheet.absoluteFill} />
        </Touchable>
        {isStarted && onRestart && <RestartButton title={t(lab.title)} isFloating onPress={onRestart} />}
      </View>
      <View style={[styles.content, isWide && styles.sideContent, hasInlineButton && styles.inlineContent]}>
        <View style={[styles.texts, hasInlineButton && styles.inlineTexts]}>
          <Text role="heading" variant="title">
            {t(lab.title)}
          </Text>
          <Text variant="bodySmall" color="textMuted">
            {status}
          </Text>
        </View>
        {isWide && (
          <>
            <LabProgressBar lab={lab} />
            {detail !== undefined && <Text color="textMuted">{detail}</Text>}
          </>
        )}
        <Button variant={buttonVariant} onPress={openLab}>
          {isStarted ? t`Continue` : t`Start`}
        </Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontalCard: { flexDirection: 'row' },
  sideCover: { width: '54%' },
  cover: { flexGrow: 1 },
  minCoverSize: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  content: { gap: spacing.md, padding: spacing.lg },
  sideContent: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.xxs },
  inlineTexts: { flex: 1 },
});

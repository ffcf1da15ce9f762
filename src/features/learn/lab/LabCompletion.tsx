import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import {
  Button,
  Card,
  ListRow,
  radius,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollPage,
  Section,
  spacing,
  Text,
  useIsShort,
} from '../../../ui';
import type { OpenProject } from '../../storage';
import { COVER_ASPECT_RATIO, getCover } from '../content/covers';
import type { Lab } from '../content/Lab';
import { listLabs } from '../content/labCatalog';
import { findNextLab } from '../progress/labProgress';
import { LabProgressBar } from '../progress/LabProgressBar';
import { useProgressTable } from '../progress/useProgress';
import { Confetti } from './Confetti';
import { LabMenu } from './LabMenu';
import { LabText } from './LabText';
import { useStepRows } from './useStepRows';

interface LabCompletionProps {
  readonly lab: Lab;
  readonly project: OpenProject;
  readonly onShowSteps: () => void;
}

export function LabCompletion({ lab, project, onShowSteps }: LabCompletionProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const nextLab = findNextLab(useProgressTable(), listLabs(lab.kind));
  const stepRows = useStepRows(lab, onShowSteps);
  const isShort = useIsShort();
  const title = nextLab ? t(nextLab.title) : '';
  const outcome = lab.outcome && <LabText message={lab.outcome} variant="body" color="textMuted" />;
  return (
    <Screen>
      <ScreenHeader title={t(lab.title)} subtitle={t`Finished`} onBack={navigation.goBack}>
        <LabMenu lab={lab} project={project} onStepOpened={onShowSteps} />
      </ScreenHeader>
      <ScrollPage>
        <LabProgressBar lab={lab} />
        <View style={[styles.summary, isShort && styles.row]}>
          <Image source={getCover(lab)} alt="" style={[styles.cover, isShort && styles.sideCover]} />
          <View style={[styles.texts, isShort && styles.sideTexts]}>
            <Text role="heading" variant="display">
              <Trans>You did it!</Trans>
            </Text>
            {lab.kind === 'lab' && outcome}
            <Card style={styles.command}>
              <Text variant="caption" color="textMuted">
                <Trans>In the game, type this in the chat:</Trans>
              </Text>
              <Text variant="code" color="command" selectable>{`/function ${lab.entryFunction}`}</Text>
            </Card>
            {/* A drill's outcome refers to the command, so it follows it. */}
            {lab.kind === 'drill' && outcome}
          </View>
        </View>
        <Section title={t`Steps`}>
          {stepRows.map((row) => (
            <ListRow key={row.title} {...row} hasChevron />
          ))}
        </Section>
      </ScrollPage>
      <ScreenFooter>
        <Button
          variant="primary"
          icon={Send}
          onPress={() => navigation.navigate('Export', { projectId: project.id })}
        >
          <Trans>Send to the game</Trans>
        </Button>
        {nextLab && (
          <Button
            onPress={() => navigation.replace('Lab', { labId: nextLab.id })}
          >{t`Next: ${title}`}</Button>
        )}
      </ScreenFooter>
      <Confetti />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card },
  sideCover: { width: '42%', aspectRatio: 4 / 3 },
  texts: { gap: spacing.sm },
  sideTexts: { flex: 1 },
  command: { gap: spacing.xs, padding: spacing.lg },
});

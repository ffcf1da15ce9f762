import { Trans, useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/routes';
import {
  ARTWORK,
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
} from '../../../ui';
import type { OpenProject } from '../../storage';
import { COVER_ASPECT_RATIO, COVERS } from '../content/covers';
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
  const title = nextLab ? t(nextLab.title) : '';
  return (
    <Screen>
      <ScreenHeader title={t(lab.title)} subtitle={t`Finished`} onBack={navigation.goBack}>
        <LabMenu lab={lab} project={project} onStepOpened={onShowSteps} />
      </ScreenHeader>
      <ScrollPage>
        <LabProgressBar lab={lab} />
        <Image source={COVERS[lab.id] ?? ARTWORK.success} alt="" contentFit="contain" style={styles.cover} />
        <View style={styles.texts}>
          <Text role="heading" variant="display">
            <Trans>You did it!</Trans>
          </Text>
          {lab.outcome && <LabText message={lab.outcome} variant="body" color="textMuted" />}
        </View>
        <Card style={styles.command}>
          <Text variant="caption" color="textMuted">
            <Trans>In the game, type this in the chat:</Trans>
          </Text>
          <Text variant="code" color="command" selectable>{`/function ${lab.entryFunction}`}</Text>
        </Card>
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
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card },
  texts: { gap: spacing.xs },
  command: { gap: spacing.xs, padding: spacing.lg },
});

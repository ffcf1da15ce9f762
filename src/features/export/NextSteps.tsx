import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import { findEntryFunctions } from '../../core/pack/export/findEntryFunctions';
import type { PackSource } from '../../core/pack/packSource';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import {
  ARTWORK,
  Button,
  createStyles,
  radius,
  ScreenFooter,
  ScrollPage,
  Section,
  size,
  spacing,
  Text,
  useTaskResult,
} from '../../ui';
import { CopyableCommand } from './CopyableCommand';
import type { ExportTarget } from './useSendFile';

export interface NextStepsProps {
  readonly fileName: string;
  readonly format: ExportFormat;
  readonly source: PackSource;
  readonly onSend: (target: ExportTarget) => void;
}

const OPEN_FILE_STEP = msg`Open the file with Minecraft, and wait for the import to finish.`;
const SETUP_STEPS: Readonly<Record<ExportFormat, MessageDescriptor>> = {
  mcpack: msg`In your world’s settings, turn on Cheats and activate the pack under Behavior Packs.`,
  mcworld: msg`Tap Play and choose your new world.`,
};
const RUN_STEP = msg`Paste this into the chat:`;

const MAX_COMMAND_COUNT = 3;
const ARTWORK_HEIGHT = 200;

export function NextSteps({ fileName, format, source, onSend }: NextStepsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { canOpenGame } = useServices().sharing;
  const { result: functionNames = [] } = useTaskResult(
    useCallback(() => findEntryFunctions(source), [source]),
  );
  const steps = [OPEN_FILE_STEP, SETUP_STEPS[format], ...(functionNames.length > 0 ? [RUN_STEP] : [])];

  return (
    <>
      <ScrollPage>
        <View style={styles.heading}>
          <Image source={ARTWORK.success} alt="" contentFit="contain" style={styles.artwork} />
          <Text role="heading" variant="title" align="center">{t`Ready to play!`}</Text>
          <Text variant="codeSmall" color="textMuted" align="center">
            {fileName}
          </Text>
        </View>
        <Section title={t`What next`} isPadded>
          {steps.map((step, stepIndex) => (
            <View key={step.id} style={styles.step}>
              <View style={styles.stepNumber}>
                <Text variant="captionStrong" color="accent">
                  {stepIndex + 1}
                </Text>
              </View>
              <Text style={styles.flexible}>{t(step)}</Text>
            </View>
          ))}
          {functionNames.slice(0, MAX_COMMAND_COUNT).map((functionName) => (
            <CopyableCommand key={functionName} functionName={functionName} />
          ))}
        </Section>
      </ScrollPage>
      <ScreenFooter>
        {canOpenGame && (
          <Button
            variant="primary"
            icon={Gamepad2}
            onPress={() => onSend('game')}
          >{t`Open in Minecraft`}</Button>
        )}
        <View style={styles.buttons}>
          <Button
            icon={Share}
            onPress={() => onSend('shareSheet')}
            style={styles.flexible}
          >{t`Share`}</Button>
          <Button
            variant={canOpenGame ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
            style={styles.flexible}
          >{t`Done`}</Button>
        </View>
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: spacing.xs },
  artwork: { height: ARTWORK_HEIGHT, marginBottom: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    minWidth: size.iconLarge,
    minHeight: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
}));

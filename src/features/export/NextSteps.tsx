import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import { findEntryFunctions } from '../../core/pack/export/findEntryFunctions';
import type { PackSource } from '../../core/pack/packSource';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import {
  Button,
  createStyles,
  radius,
  ScreenFooter,
  ScrollPage,
  Section,
  size,
  spacing,
  Text,
  useIsShort,
  useTaskResult,
} from '../../ui';
import { CopyableCommand } from './CopyableCommand';
import { SuccessHeading } from './SuccessHeading';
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

export function NextSteps({ fileName, format, source, onSend }: NextStepsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isShort = useIsShort();
  const markSize = size.iconLarge * useWindowDimensions().fontScale;
  const navigation = useRootNavigation();
  const { canOpenGame } = useServices().sharing;
  const { result: functionNames = [] } = useTaskResult(
    useCallback(() => findEntryFunctions(source), [source]),
  );
  const steps = [OPEN_FILE_STEP, SETUP_STEPS[format], ...(functionNames.length > 0 ? [RUN_STEP] : [])];

  return (
    <>
      <ScrollPage>
        <View style={[styles.content, isShort && styles.row]}>
          <View style={isShort && styles.flexible}>
            <SuccessHeading fileName={fileName} />
          </View>
          <View style={isShort && styles.stepColumn}>
            <Section title={t`What next`} isPadded>
              {steps.map((step, stepIndex) => (
                <View key={step.id} style={styles.step}>
                  <View style={[styles.stepNumber, { width: markSize, height: markSize }]}>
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
          </View>
        </View>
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
  content: { marginVertical: 'auto', gap: spacing.lg },
  row: { flexDirection: 'row' },
  stepColumn: { flex: 2 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
}));

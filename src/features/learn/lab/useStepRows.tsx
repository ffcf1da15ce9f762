import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon, type SheetAction } from '../../../ui';
import type { Lab } from '../content/Lab';
import { useProgress, useRecordProgress } from '../progress/useProgress';

/** One row per step, which opens it. */
export function useStepRows(lab: Lab, onStepOpened?: () => void): SheetAction[] {
  const { t } = useLingui();
  const { passedStepCount } = useProgress(lab);
  const recordProgress = useRecordProgress(lab);
  return lab.steps.map((step, stepIndex) => ({
    title: `${stepIndex + 1}. ${t(step.title)}`,
    leading:
      stepIndex < passedStepCount ? (
        <View role="img" aria-label={t`Finished`}>
          <Icon icon={CircleCheck} color="accent" />
        </View>
      ) : (
        <Icon icon={Circle} color="textMuted" />
      ),
    // A step builds on the lines of those before it.
    isDisabled: stepIndex > passedStepCount,
    onPress: () => {
      recordProgress({ kind: 'stepOpened', stepIndex });
      onStepOpened?.();
    },
  }));
}

import { useLingui } from '@lingui/react/macro';
import Box from 'lucide-react-native/icons/box';
import Code from 'lucide-react-native/icons/code';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { getDisplayedRunOptions, getStep } from '../../../core/labs';
import { getFunctionPath } from '../../../core/pack/packPaths';
import { useRootNavigation } from '../../../navigation/routes';
import { ActionSheet, IconButton, type SheetAction } from '../../../ui';
import type { OpenProject } from '../../storage';
import type { Lab } from '../content/Lab';
import { RestartDialog } from '../progress/RestartDialog';
import { useProgress } from '../progress/useProgress';
import { useStepRows } from './useStepRows';

interface LabMenuProps {
  readonly lab: Lab;
  readonly project: OpenProject;
  readonly onStepOpened?: () => void;
}

export function LabMenu({ lab, project, onStepOpened }: LabMenuProps): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const progress = useProgress(lab);
  const stepActions = useStepRows(lab, onStepOpened);
  const [overlayName, setOverlayName] = useState<'menu' | 'steps' | 'restart'>();
  const closeOverlay = (): void => setOverlayName(undefined);

  const projectId = project.id;
  const currentStep = getStep(lab.steps, progress.stepIndex);
  const path = getFunctionPath(currentStep.functionName);
  const { entryFunction, tickCount } = getDisplayedRunOptions(currentStep);
  const menuActions: SheetAction[] = [
    { title: t`Steps`, icon: ListChecks, onPress: () => setOverlayName('steps') },
    {
      title: t`Preview`,
      icon: Box,
      onPress: () => navigation.navigate('Preview', { projectId, entryFunction, tickCount }),
    },
    {
      title: t`Open in the full editor`,
      icon: Code,
      onPress: () => navigation.navigate('Editor', { projectId, path }),
    },
    { title: t`Send to the game`, icon: Send, onPress: () => navigation.navigate('Export', { projectId }) },
    { title: t`Start again`, icon: RotateCcw, isDestructive: true, onPress: () => setOverlayName('restart') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t`More`} onPress={() => setOverlayName('menu')} />
      <ActionSheet
        isOpen={overlayName === 'menu'}
        title={t(lab.title)}
        actions={menuActions}
        onClose={closeOverlay}
      />
      <ActionSheet
        isOpen={overlayName === 'steps'}
        title={t`Steps`}
        actions={stepActions}
        onClose={closeOverlay}
      />
      <RestartDialog
        lab={lab}
        isOpen={overlayName === 'restart'}
        onClose={closeOverlay}
        onRestarted={() => navigation.replace('Lab', { labId: lab.id })}
      />
    </>
  );
}

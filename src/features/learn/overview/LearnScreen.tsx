import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { IconButton, Notice, PageTitle, Screen, ScrollPage, SegmentedControl, useDialog } from '../../../ui';
import type { Lab } from '../content/Lab';
import { listLabs } from '../content/labCatalog';
import { describeNextStep, describeTotal } from '../progress/describeProgress';
import { findNextLab } from '../progress/labProgress';
import { RestartDialog } from '../progress/RestartDialog';
import { ShareProgressSheet } from '../progress/ShareProgressSheet';
import { useProgressTable } from '../progress/useProgress';
import { FeaturedLabCard } from './FeaturedLabCard';
import { LabGrid } from './LabGrid';

const KINDS: readonly Lab['kind'][] = ['lab', 'drill'];

export function LearnScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const table = useProgressTable();
  const [kind, setKind] = useState<Lab['kind']>('lab');
  const [isSharing, setIsSharing] = useState(false);
  const restartDialog = useDialog<Lab>();
  const nextLab = findNextLab(table, listLabs(kind));
  const otherLabs = listLabs(kind).filter(({ id }) => id !== nextLab?.id);
  const options = KINDS.map((value) => ({ value, label: t(describeTotal(table, value)) }));

  return (
    <Screen>
      <ScrollPage isFullWidth>
        <PageTitle title={t`Learn`}>
          <IconButton
            variant="secondary"
            icon={Share}
            label={t`Share progress`}
            onPress={() => setIsSharing(true)}
          />
        </PageTitle>
        <SegmentedControl label={t`Learn`} options={options} value={kind} onChange={setKind} />
        {nextLab ? (
          <FeaturedLabCard
            lab={nextLab}
            buttonVariant="primary"
            detail={describeNextStep(i18n, table, nextLab)}
            onRestart={() => restartDialog.openDialog(nextLab)}
          />
        ) : (
          <Notice tone="accent" action={{ label: t`Share`, onPress: () => setIsSharing(true) }}>
            {t`You finished them all. Amazing work!`}
          </Notice>
        )}
        <LabGrid kind={kind} labs={otherLabs} onRestart={restartDialog.openDialog} />
      </ScrollPage>
      <ShareProgressSheet isOpen={isSharing} onClose={() => setIsSharing(false)} />
      {restartDialog.value && (
        <RestartDialog
          lab={restartDialog.value}
          isOpen={restartDialog.isOpen}
          onClose={restartDialog.closeDialog}
        />
      )}
    </Screen>
  );
}

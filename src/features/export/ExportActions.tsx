import { useLingui } from '@lingui/react/macro';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { ExportReport } from '../../core/pack/export/exportReport';
import { canExport } from '../../core/pack/export/runExportChecks';
import { useServices } from '../../services/Services';
import { Button, Notice, ScreenFooter, useIsSlow } from '../../ui';
import type { ExportTarget } from './useSendFile';

export interface ExportActionsProps {
  readonly report: ExportReport;
  readonly isChecking: boolean;
  readonly hasFailed: boolean;
  /** Undefined while the project cannot be changed. */
  readonly onFixAll?: () => void;
  readonly onExport: (target: ExportTarget) => void;
}

export function ExportActions({
  report,
  isChecking,
  hasFailed,
  onFixAll,
  onExport,
}: ExportActionsProps): ReactNode {
  const { t } = useLingui();
  const { sharing } = useServices();
  const isBusy = useIsSlow(isChecking);
  const isBlocked = !canExport(report.checks);
  const hasCommandErrors = report.commandErrors.length > 0;
  const offersGame = sharing.canOpenGame && !isBlocked && !hasCommandErrors;
  const exportLabel = hasCommandErrors && !isBlocked ? t`Export anyway` : t`Export`;

  return (
    <ScreenFooter>
      {hasFailed && <Notice tone="error">{t`The export failed. Free up some space and try again.`}</Notice>}
      {isBlocked && (
        <Notice
          tone="error"
          action={onFixAll && { label: t`Fix all`, onPress: onFixAll }}
        >{t`Fix the failed checks first.`}</Notice>
      )}
      {offersGame && (
        <Button variant="primary" icon={Gamepad2} isDisabled={isChecking} onPress={() => onExport('game')}>
          {t`Open in Minecraft`}
        </Button>
      )}
      <Button
        variant={offersGame ? 'secondary' : 'primary'}
        icon={Share}
        isDisabled={isBlocked || isChecking}
        isBusy={isBusy}
        onPress={() => onExport('shareSheet')}
      >
        {isBusy ? t`Checking your pack…` : exportLabel}
      </Button>
    </ScreenFooter>
  );
}

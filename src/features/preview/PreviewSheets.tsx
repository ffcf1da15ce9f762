import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { SourceLocation } from '../../core/simulator';
import { Sheet, useDeferredSelection } from '../../ui';
import { AppearancePicker } from './appearance/AppearancePicker';
import { Inspector } from './inspector/Inspector';
import type { Timeline } from './timeline/useTimeline';
import { WarningList } from './warnings/WarningList';

export type SheetName = 'appearance' | 'inspector' | 'warnings';

export interface PreviewSheetsProps {
  readonly openSheetName: SheetName | undefined;
  readonly timeline: Timeline;
  readonly onOpenLine: (location: SourceLocation) => void;
  readonly onClose: () => void;
}

export function PreviewSheets({
  openSheetName,
  timeline: { result, finalResult },
  onOpenLine,
  onClose,
}: PreviewSheetsProps): ReactNode {
  const { t } = useLingui();
  // The editor can take the focus only after the sheet has closed.
  const { selectValue, onClosed } = useDeferredSelection(onOpenLine, onClose);

  return (
    <>
      <Sheet isOpen={openSheetName === 'appearance'} title={t`Backdrop and character`} onClose={onClose}>
        <AppearancePicker />
      </Sheet>
      <Sheet isOpen={openSheetName === 'inspector'} title={t`Inspector`} layout="fill" onClose={onClose}>
        {result && <Inspector result={result} />}
      </Sheet>
      <Sheet
        isOpen={openSheetName === 'warnings'}
        title={t`Warnings`}
        layout="fill"
        onClose={onClose}
        onClosed={onClosed}
      >
        {finalResult && <WarningList warnings={finalResult.warnings} onOpenLine={selectValue} />}
      </Sheet>
    </>
  );
}

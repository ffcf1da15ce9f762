import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import { ARTWORK, LoadingState } from '../../ui';
import { useProGate } from '../purchases';
import type { OpenProject } from '../storage';
import { useRecordEvent } from '../telemetry';
import { ExportReview } from './ExportReview';
import { NextSteps } from './NextSteps';
import { useExportReport } from './useExportReport';
import { usePackExport } from './usePackExport';
import { useSendFile, type ExportTarget } from './useSendFile';

export interface ExportFlowProps {
  readonly project: OpenProject;
  readonly name: string;
  readonly cover: ReactNode;
}

/** The checklist, then the progress of the archive, then the steps to take in the game. */
export function ExportFlow({ project, name, cover }: ExportFlowProps): ReactNode {
  const { t } = useLingui();
  const { requestPro } = useProGate();
  const [format, setFormat] = useState<ExportFormat>('mcpack');
  const { result: report, isRunning: isChecking, progress } = useExportReport(project);
  const sendFile = useSendFile();
  const { state, startExport, cancelExport } = usePackExport(project, name);

  const recordEvent = useRecordEvent();
  const blockingCode = report?.checks.find(({ status }) => status === 'fail')?.problem?.code;
  useEffect(() => {
    if (blockingCode) recordEvent({ name: 'export_failed', reason: blockingCode });
  }, [blockingCode, recordEvent]);

  async function exportTo(target: ExportTarget): Promise<void> {
    if (!report || (format === 'mcworld' && !(await requestPro('worldExport')))) return;
    startExport({ report, format }, (file) => sendFile(file, target));
  }

  if (!report) return <LoadingState label={t`Checking your pack…`} progress={progress} />;
  if (state.status === 'running') {
    return (
      <LoadingState
        artwork={ARTWORK.emptyProjects}
        label={t`Packing your files…`}
        progress={state.progress}
        onCancel={cancelExport}
      />
    );
  }
  if (state.status === 'exported') {
    const { file } = state;
    return (
      <NextSteps
        fileName={file.name}
        format={format}
        source={project.source}
        onSend={(target) => sendFile(file, target)}
      />
    );
  }
  return (
    <ExportReview
      project={project}
      name={name}
      cover={cover}
      report={report}
      isChecking={isChecking}
      hasFailed={state.status === 'failed'}
      format={format}
      onChangeFormat={setFormat}
      onExport={exportTo}
    />
  );
}

import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVersion } from '../../core/catalog/gameVersion';
import type { ExportProblem } from '../../core/pack/export/exportCheck';
import { getExportFix } from '../../core/pack/export/exportFixes';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import type { ExportReport } from '../../core/pack/export/exportReport';
import { fixFailingChecks } from '../../core/pack/export/fixFailingChecks';
import type { FileChange } from '../../core/pack/packFiles';
import { runTask } from '../../core/scheduler';
import { useRootNavigation } from '../../navigation/routes';
import { Card, Notice, playHaptic, spacing, useIsShort, useIsWide } from '../../ui';
import {
  SaveNotice,
  useProjectRepository,
  useProjectValue,
  useUndoableChanges,
  type OpenProject,
} from '../storage';
import { Checklist } from './Checklist';
import { ExportActions } from './ExportActions';
import { ExportLayout } from './ExportLayout';
import { FormatPicker } from './FormatPicker';
import { PackSummary } from './PackSummary';
import type { ExportTarget } from './useSendFile';

export interface ExportReviewProps {
  readonly project: OpenProject;
  readonly name: string;
  /** The project's picture, which only a tablet has room for. */
  readonly cover: ReactNode;
  readonly report: ExportReport;
  /** True while `report` is older than the project's files. */
  readonly isChecking: boolean;
  readonly hasFailed: boolean;
  readonly format: ExportFormat;
  readonly onChangeFormat: (format: ExportFormat) => void;
  readonly onExport: (target: ExportTarget) => void;
}

export function ExportReview(props: ExportReviewProps): ReactNode {
  const { project, name, cover, report, isChecking, hasFailed, format, onChangeFormat, onExport } = props;
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { createUuid } = useProjectRepository();
  // A project beyond the free limit is read-only too, but it must stay exportable, so it can be fixed.
  const isOffline = useProjectValue(project, 'readOnlyReason') === 'cloudOffline';
  const isWide = useIsWide();
  const isShort = useIsShort();
  const applyUndoableChanges = useUndoableChanges(project);
  const version = format === 'mcpack' && report.nextVersion ? formatVersion(report.nextVersion) : undefined;

  function applyFix(changes: readonly FileChange[]): void {
    const overwritesFile = changes.some(({ path }) => report.files.has(path));
    if (overwritesFile) applyUndoableChanges(changes, t`Your pack was fixed.`);
    else project.applyChanges(changes);
  }

  function fixProblem(problem: ExportProblem): void {
    applyFix(getExportFix(problem, project.readFiles(), { name, createUuid }));
    playHaptic('selection');
  }

  async function fixAllProblems(): Promise<void> {
    const outcome = await runTask(fixFailingChecks(project.readFiles(), { name, createUuid }));
    if (outcome.kind === 'completed') applyFix(outcome.result);
  }

  const summary = (
    <>
      <Card>
        {isWide && !isShort && cover}
        <View style={styles.details}>
          <PackSummary name={name} files={report.files} />
          {version !== undefined && (
            <Notice
              icon={ArrowUp}
            >{t`The version goes up to ${version}, so that the game takes your changes.`}</Notice>
          )}
        </View>
      </Card>
      <SaveNotice project={project} />
    </>
  );
  const formatPicker = <FormatPicker format={format} onChange={onChangeFormat} />;
  const checklist = (
    <Checklist
      report={report}
      canFix={!isOffline && !isChecking}
      onFix={fixProblem}
      onOpenFile={({ path, line }) => navigation.popTo('Editor', { projectId: project.id, path, line })}
    />
  );

  return (
    <>
      <ExportLayout summary={summary} checklist={checklist} formatPicker={formatPicker} />
      <ExportActions
        report={report}
        isChecking={isChecking}
        hasFailed={hasFailed}
        onFixAll={isOffline ? undefined : fixAllProblems}
        onExport={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.lg, padding: spacing.lg } });

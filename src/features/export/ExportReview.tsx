import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVersion } from '../../core/catalog/gameVersion';
import type { ExportFormat } from '../../core/pack/export/exportPack';
import type { ExportReport } from '../../core/pack/export/exportReport';
import { useRootNavigation } from '../../navigation/routes';
import { Card, Notice, spacing, useIsShort, useIsWide } from '../../ui';
import { SaveNotice, useProjectValue, type OpenProject } from '../storage';
import { Checklist } from './Checklist';
import { ExportActions } from './ExportActions';
import { ExportLayout } from './ExportLayout';
import { FormatPicker } from './FormatPicker';
import { PackSummary } from './PackSummary';
import { useExportFixes } from './useExportFixes';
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
  const { isFixing, fixProblem, fixAllProblems } = useExportFixes(project, name, report);
  // A project beyond the free limit is read-only too, but it must stay exportable, so it can be fixed.
  const isOffline = useProjectValue(project, 'readOnlyReason') === 'cloudOffline';
  const isWide = useIsWide();
  const isShort = useIsShort();
  const version = format === 'mcpack' && report.nextVersion ? formatVersion(report.nextVersion) : undefined;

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
      canFix={!isOffline && !isChecking && !isFixing}
      onFix={fixProblem}
      onOpenFile={({ path, line }) => navigation.popTo('Editor', { projectId: project.id, path, line })}
    />
  );

  return (
    <>
      <ExportLayout summary={summary} checklist={checklist} formatPicker={formatPicker} />
      <ExportActions
        report={report}
        isChecking={isChecking || isFixing}
        hasFailed={hasFailed}
        onFixAll={isOffline || isFixing ? undefined : fixAllProblems}
        onExport={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.lg, padding: spacing.lg } });

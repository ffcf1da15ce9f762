import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { type ExportCheckId, type ExportProblem } from '../../core/pack/export/exportCheck';
import { hasExportFix } from '../../core/pack/export/exportFixes';
import type { ExportReport } from '../../core/pack/export/exportReport';
import { MANIFEST_PATH } from '../../core/pack/packPaths';
import { Button, Card, Divider } from '../../ui';
import { describeDiagnostic } from '../commands';
import { CheckRow } from './CheckRow';
import { describeProblem } from './describeProblem';
import { FileLinks, type FileLink } from './FileLinks';

export interface ChecklistProps {
  readonly report: ExportReport;
  readonly canFix: boolean;
  readonly onFix: (problem: ExportProblem) => void;
  readonly onOpenFile: (link: FileLink) => void;
}

const CHECK_TITLES: Readonly<Record<ExportCheckId, MessageDescriptor>> = {
  manifest: msg`Manifest`,
  uuids: msg`UUIDs`,
  versions: msg`Versions`,
  icon: msg`Pack icon`,
  functions: msg`Functions`,
  encoding: msg`Text format`,
  conflictCopies: msg`Conflict copies`,
  dependencies: msg`Other packs`,
};

export function Checklist({ report, canFix, onFix, onOpenFile }: ChecklistProps): ReactNode {
  const { t } = useLingui();
  const errorCount = report.commandErrors.length;
  const errorSummary = t`${plural(errorCount, {
    one: '# error. The game may skip the whole function.',
    other: '# errors. The game may skip those functions.',
  })}`;

  return (
    <Card>
      {report.checks.map(({ id, status, problem }) => (
        <Fragment key={id}>
          <CheckRow
            title={t(CHECK_TITLES[id])}
            status={status}
            description={problem && t(describeProblem(problem))}
            action={
              problem &&
              hasExportFix(problem) && (
                <Button variant="tonal" isDisabled={!canFix} onPress={() => onFix(problem)}>{t`Fix`}</Button>
              )
            }
          >
            {problem && <FileLinks links={getFileLinks(problem)} onOpen={onOpenFile} />}
          </CheckRow>
          <Divider />
        </Fragment>
      ))}
      <CheckRow
        title={t`Commands`}
        status={errorCount > 0 ? 'warning' : 'pass'}
        description={errorCount > 0 ? errorSummary : undefined}
      >
        <FileLinks
          links={report.commandErrors}
          describeLink={(error) => t(describeDiagnostic(error))}
          onOpen={onOpenFile}
        />
      </CheckRow>
    </Card>
  );
}

function getFileLinks(problem: ExportProblem): FileLink[] {
  if (problem.code === 'invalidManifestJson') return [{ path: MANIFEST_PATH, line: problem.line }];
  return 'paths' in problem ? problem.paths.map((path) => ({ path })) : [];
}

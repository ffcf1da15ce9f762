import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { spacing, TaskProgress } from '../../../ui';
import type { PageConnection } from './page/PageConnection';

export function FixAllProgress({ connection }: { readonly connection: PageConnection }): ReactNode {
  const { t } = useLingui();
  const [progress, setProgress] = useState<number>();

  useEffect(
    () =>
      connection.subscribe((event) => {
        if (event.kind === 'fixAllProgressed') setProgress(event.progress);
        // `ready` means that the page has restarted, without the task.
        if (['fixAllCompleted', 'fixAllCancelled', 'ready'].includes(event.kind)) setProgress(undefined);
      }),
    [connection],
  );

  if (progress === undefined) return null;
  return (
    <TaskProgress
      label={t`Fix all`}
      progress={progress}
      onCancel={() => connection.sendCommand({ kind: 'cancelFixAll' })}
      style={{ paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs }}
    />
  );
}

import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { importArchive } from '../../core/pack/import/importArchive';
import { IMPORT_LIMITS } from '../../core/pack/import/importLimits';
import type { ImportResult } from '../../core/pack/import/importResult';
import { runTask } from '../../core/scheduler';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import { ARTWORK, LoadingState, Screen, ScreenHeader, throttleProgress } from '../../ui';
import { useProjectRepository } from '../storage';
import { describeImportFailure, UNREADABLE_FILE_MESSAGE } from './describeImportFailure';
import { ImportFailureState } from './ImportFailureState';
import { ImportReview } from './ImportReview';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useLingui();
  const { document } = route.params;
  const { documents } = useServices();
  const { createUuid } = useProjectRepository();
  const [progress, setProgress] = useState(0);

  async function readContents(signal: AbortSignal): Promise<ImportResult | null> {
    setProgress(0);
    const bytes = await documents.readDocument(document, IMPORT_LIMITS.fileSize);
    if (!bytes) return { kind: 'limitExceeded', limit: 'fileSize' };
    const task = importArchive({ name: document.name, bytes }, { createUuid });
    const outcome = await runTask(task, { signal, onProgress: throttleProgress(setProgress) });
    return outcome.kind === 'completed' ? outcome.result : null;
  }

  // Leaving the screen aborts the signal and releases the files.
  const { data: result, isError } = useQuery({
    queryKey: ['import', route.key, document.uri],
    queryFn: ({ signal }) => readContents(signal),
    staleTime: Infinity,
    structuralSharing: false,
  });

  function renderContent(): ReactNode {
    if (isError) return <ImportFailureState message={UNREADABLE_FILE_MESSAGE} />;
    if (!result)
      return (
        <LoadingState
          artwork={ARTWORK.emptyProjects}
          label={t`Reading the file…`}
          progress={progress}
          onCancel={navigation.goBack}
        />
      );
    if (result.kind !== 'found') return <ImportFailureState message={describeImportFailure(result)} />;
    return <ImportReview contents={result} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t`Import`} subtitle={document.name} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import type { ImportContents } from '../../core/pack/import/importResult';
import { useRootNavigation } from '../../navigation/routes';
import { ARTWORK, Button, LoadingState, Notice, ScreenFooter, ScrollPage } from '../../ui';
import { useProjectRepository } from '../storage';
import { DuplicateOptions } from './DuplicateOptions';
import { PackChooser } from './PackChooser';
import { SkippedContents } from './SkippedContents';
import { useSavePack, type DuplicateResolution } from './useSavePack';

/** Asks what there is to ask about a file's contents. With nothing to ask, it saves the pack at once. */
export function ImportReview({ contents }: { readonly contents: ImportContents }): ReactNode {
  const { packs, skippedContents } = contents;
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const repository = useProjectRepository();
  const { savePack, status, progress } = useSavePack();
  const [pack, setPack] = useState(packs[0]);
  const [resolution, setResolution] = useState<DuplicateResolution>('keepBoth');
  const existingProject = pack.headerUuid ? repository.findProjectByPackUuid(pack.headerUuid) : undefined;
  const [isAutomatic] = useState(packs.length === 1 && skippedContents.length === 0 && !existingProject);

  useEffect(() => {
    if (isAutomatic) savePack({ pack });
  }, [isAutomatic, pack, savePack]);

  if (status === 'saving' || (isAutomatic && status === 'idle')) {
    return (
      <LoadingState
        artwork={ARTWORK.emptyProjects}
        label={t`Saving the pack…`}
        progress={progress}
        onCancel={navigation.goBack}
      />
    );
  }
  return (
    <>
      <ScrollPage>
        <PackChooser
          packs={packs}
          selectedPack={pack}
          onSelect={(selectedPack) => {
            setPack(selectedPack);
            setResolution('keepBoth');
          }}
        />
        {existingProject && (
          <DuplicateOptions project={existingProject} resolution={resolution} onChange={setResolution} />
        )}
        {skippedContents.length > 0 && <SkippedContents contents={skippedContents} />}
      </ScrollPage>
      <ScreenFooter>
        {status === 'failed' && (
          <Notice tone="error">{t`The pack could not be saved. Free up some space and try again.`}</Notice>
        )}
        <Button
          variant="primary"
          icon={Download}
          onPress={() =>
            savePack({ pack, duplicate: existingProject && { project: existingProject, resolution } })
          }
        >
          {t`Import`}
        </Button>
      </ScreenFooter>
    </>
  );
}

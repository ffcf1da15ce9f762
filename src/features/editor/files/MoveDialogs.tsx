import { Trans, useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, type ReactNode } from 'react';
import {
  getEntryName,
  getRenamedPath,
  isFunctionEntry,
  type PackEntry,
} from '../../../core/editing/packEntry';
import { planMove } from '../../../core/editing/planMove';
import { FUNCTIONS_DIRECTORY } from '../../../core/pack/packPaths';
import { getBaseName, isInsideDirectory, listAncestorPaths } from '../../../core/paths/relativePaths';
import {
  ListRow,
  ProgressBar,
  PromptDialog,
  SearchSheet,
  Sheet,
  TaskProgress,
  Text,
  useDialog,
  useIsSlow,
  useToast,
} from '../../../ui';
import { useProjectValue, useUndoableChanges } from '../../storage';
import { getSymbolCache } from '../code/useSymbolIndex';
import { usePackPlanner } from '../workspace/usePackPlanner';
import { useWorkspace, type EntryDialog } from '../workspace/useWorkspace';
import { useFileOperations } from './useFileOperations';

interface MoveDialogsProps {
  readonly entry: PackEntry;
  readonly openKind: EntryDialog['kind'] | undefined;
}

/** Renames or moves `entry`, then lists the files whose mentions of it could not be updated. */
export function MoveDialogs({ entry, openKind }: MoveDialogsProps): ReactNode {
  const { t } = useLingui();
  const { project, entryDialog, showLocation } = useWorkspace();
  const { getPathError } = useFileOperations();
  const { isPlanning, progress, runPlan, cancelPlan } = usePackPlanner(project);
  // The rename dialog stays open and shows its own progress.
  const isMoveSlow = useIsSlow(isPlanning && openKind !== 'rename');
  const applyUndoableChanges = useUndoableChanges(project);
  const showToast = useToast();
  const mentionDialog = useDialog<readonly string[]>();
  const paths = useProjectValue(project, 'paths');
  const destinationPaths = useMemo(() => listDestinationPaths(paths, entry), [paths, entry]);

  function moveToDirectory(directoryPath: string): void {
    const newPath = `${directoryPath}/${getBaseName(entry.path)}`;
    const message = getPathError(newPath, entry);
    if (message === undefined) moveEntry(newPath);
    else showToast({ tone: 'error', message });
  }

  function moveEntry(newPath: string): void {
    if (newPath === entry.path) return entryDialog.closeDialog();
    runPlan(
      () => planMove(project, entry, newPath, getSymbolCache(project)),
      ({ changes, mentioningPaths }) => {
        const name = getEntryName({ ...entry, path: newPath });
        applyUndoableChanges(changes, t`Renamed to “${name}”`);
        entryDialog.closeDialog();
        if (mentioningPaths.length > 0) mentionDialog.openDialog(mentioningPaths);
      },
    );
  }

  function cancelRename(): void {
    cancelPlan();
    entryDialog.closeDialog();
  }

  function openMentioningFile(path: string): void {
    mentionDialog.closeDialog();
    showLocation({ path });
  }

  return (
    <>
      <PromptDialog
        isOpen={openKind === 'rename'}
        title={t`Rename`}
        label={t`Name`}
        hint={isFunctionEntry(entry) ? t`Commands that use the old name change too.` : undefined}
        initialValue={getEntryName(entry)}
        isCode
        confirmLabel={t`Rename`}
        isBusy={isPlanning}
        getError={(name) => getPathError(getRenamedPath(entry, name), entry)}
        onSubmit={(name) => moveEntry(getRenamedPath(entry, name))}
        onClose={cancelRename}
      >
        {isPlanning && <TaskProgress label={t`Checking your pack…`} progress={progress} />}
      </PromptDialog>
      <SearchSheet
        isOpen={openKind === 'move'}
        title={t`Move to folder`}
        names={destinationPaths}
        getRowProps={() => ({ icon: Folder })}
        onSelect={moveToDirectory}
        onClose={entryDialog.closeDialog}
      />
      <Sheet isOpen={isMoveSlow} title={t`Move to folder`} onClose={cancelPlan}>
        <Text color="textMuted">{t`Checking your pack…`}</Text>
        <ProgressBar label={t`Checking your pack…`} progress={progress} />
      </Sheet>
      <Sheet isOpen={mentionDialog.isOpen} title={t`Check these files`} onClose={mentionDialog.closeDialog}>
        <Text color="textMuted">
          <Trans>They mention the old name and were not changed.</Trans>
        </Text>
        {mentionDialog.value?.map((path) => (
          <ListRow
            key={path}
            icon={FileText}
            title={path}
            hasChevron
            onPress={() => openMentioningFile(path)}
          />
        ))}
      </Sheet>
    </>
  );
}

/** Functions stay below the functions directory, and other files outside it. */
function listDestinationPaths(paths: readonly string[], entry: PackEntry): string[] {
  const isInFunctions = (path: string): boolean => isInsideDirectory(path, FUNCTIONS_DIRECTORY);
  const directoryPaths = paths
    .filter((path) => isInFunctions(path) === isInFunctions(entry.path))
    .flatMap(listAncestorPaths);
  return [...new Set(directoryPaths)].filter(
    (path) => path !== entry.path && !isInsideDirectory(path, entry.path),
  );
}

import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  getEntryName,
  isFunctionEntry,
  removeFunctionExtension,
  type PackEntry,
} from '../../../core/editing/packEntry';
import { FUNCTIONS_DIRECTORY, getFunctionPath } from '../../../core/pack/packPaths';
import { ActionSheet, PromptDialog, type SheetAction } from '../../../ui';
import { useProject } from '../../storage';
import { useWorkspace } from '../workspace/useWorkspace';
import { FileDrawer } from './FileDrawer';
import { MoveDialogs } from './MoveDialogs';
import { useFileOperations } from './useFileOperations';

export function FileDialogs(): ReactNode {
  const { value: dialog, isOpen } = useWorkspace().entryDialog;
  const openKind = isOpen ? dialog?.kind : undefined;
  return (
    <>
      <FileDrawer />
      {dialog && (
        <>
          <EntryMenu entry={dialog.entry} isOpen={openKind === 'menu'} />
          <CreateFunctionDialog entry={dialog.entry} isOpen={openKind === 'create'} />
          <MoveDialogs entry={dialog.entry} openKind={openKind} />
        </>
      )}
    </>
  );
}

interface EntryDialogProps {
  readonly entry: PackEntry;
  readonly isOpen: boolean;
}

function EntryMenu({ entry, isOpen }: EntryDialogProps): ReactNode {
  const { t } = useLingui();
  const { openDialog, closeDialog } = useWorkspace().entryDialog;
  const { duplicateEntry, deleteEntry } = useFileOperations();
  const isRoot = entry.path === FUNCTIONS_DIRECTORY;

  const actions: SheetAction[] = [];
  if (isRoot || (entry.isDirectory && isFunctionEntry(entry))) {
    actions.push({
      title: t`New function`,
      icon: Plus,
      onPress: () => openDialog({ kind: 'create', entry }),
    });
  }
  if (!isRoot) {
    actions.push(
      { title: t`Rename`, icon: Pencil, onPress: () => openDialog({ kind: 'rename', entry }) },
      { title: t`Move`, icon: FolderInput, onPress: () => openDialog({ kind: 'move', entry }) },
      { title: t`Duplicate`, icon: Copy, onPress: () => duplicateEntry(entry) },
      { title: t`Delete`, icon: Trash, isDestructive: true, onPress: () => deleteEntry(entry) },
    );
  }
  return <ActionSheet isOpen={isOpen} title={getEntryName(entry)} actions={actions} onClose={closeDialog} />;
}

/** Starts in the directory `entry`. At the top level, that is the project's namespace. */
function CreateFunctionDialog({ entry, isOpen }: EntryDialogProps): ReactNode {
  const { t } = useLingui();
  const { project, entryDialog, openLocation, getFocusedPane } = useWorkspace();
  const { getPathError, createFunction } = useFileOperations();
  const namespace = useProject(project.id)?.namespace;
  const directoryName = isFunctionEntry(entry) ? getEntryName(entry) : namespace;
  return (
    <PromptDialog
      isOpen={isOpen}
      title={t`New function`}
      label={t`Name`}
      hint={t`Use / to put it in a folder.`}
      initialValue={directoryName ? `${directoryName}/` : ''}
      isCode
      confirmLabel={t`Create`}
      getError={(name) => getPathError(getFunctionPath(removeFunctionExtension(name)))}
      onSubmit={(name) => {
        entryDialog.closeDialog();
        createFunction(removeFunctionExtension(name), openLocation);
      }}
      onClose={entryDialog.closeDialog}
      onClosed={() => getFocusedPane()?.focus()}
    />
  );
}

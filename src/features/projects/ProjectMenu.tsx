import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { ActionSheet, ConfirmDialog, useDialog, type DialogState, type SheetAction } from '../../ui';
import {
  CLOUD_SIGN_IN_MESSAGE,
  DELETED_PROJECT_RETENTION_DAYS,
  useIsProjectLocked,
  useStorageStatus,
  type Project,
} from '../storage';
import { PurgeDialog } from './PurgeDialog';
import { RenameDialog } from './RenameDialog';
import { STORAGE_LOCATIONS } from './storageLocations';
import { useProjectActions } from './useProjectActions';

/** A project's menu, and the dialogs that it opens. */
export function ProjectMenu({ menu }: { readonly menu: DialogState<Project> }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { duplicateProject, moveProject, deleteProject } = useProjectActions();
  const { cloudStatus, isCloudOffline } = useStorageStatus();
  const isCloudUnavailable = cloudStatus === 'unavailable';
  const isLocked = useIsProjectLocked(menu.value?.id);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  // A toast opens this dialog, and by then `menu` may hold another project.
  const purgeDialog = useDialog<Project>();
  const closeDialog = (): void => setOpenDialog(undefined);

  const project = menu.value;
  if (project === undefined) return null;
  const { name } = project;
  const dayCount = DELETED_PROJECT_RETENTION_DAYS;
  const isReadOnly = isLocked || (isCloudOffline && project.storage === 'cloud');
  const destination = project.storage === 'cloud' ? 'device' : 'cloud';
  const actions: SheetAction[] = [
    { icon: Pencil, title: t`Rename`, isDisabled: isReadOnly, onPress: () => setOpenDialog('rename') },
    { icon: Copy, title: t`Duplicate`, onPress: () => duplicateProject(project) },
    {
      icon: Share,
      title: t`Export`,
      onPress: () => navigation.navigate('Export', { projectId: project.id }),
    },
    {
      icon: STORAGE_LOCATIONS[destination].icon,
      title: destination === 'cloud' ? t`Move to cloud drive` : t`Move to this device`,
      subtitle: isCloudUnavailable ? t(CLOUD_SIGN_IN_MESSAGE) : undefined,
      isDisabled: isCloudUnavailable,
      onPress: () => moveProject(project, destination),
    },
    { icon: Trash, title: t`Delete`, isDestructive: true, onPress: () => setOpenDialog('delete') },
  ];

  return (
    <>
      <ActionSheet isOpen={menu.isOpen} title={name} actions={actions} onClose={menu.closeDialog} />
      <RenameDialog isOpen={openDialog === 'rename'} project={project} onClose={closeDialog} />
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t`Delete “${name}”?`}
        message={t`You can restore it from Recently deleted for ${dayCount} days.`}
        confirmLabel={t`Delete`}
        isDestructive
        onConfirm={() => {
          closeDialog();
          void deleteProject(project, () => purgeDialog.openDialog(project));
        }}
        onClose={closeDialog}
      />
      <PurgeDialog dialog={purgeDialog} />
    </>
  );
}

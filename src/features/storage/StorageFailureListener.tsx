import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../ui';
import { useStorage } from './StorageProvider';

/** Reports failures of the store, which any screen can change. `SaveNotice` reports those of a project. */
export function StorageFailureListener(): null {
  const { t } = useLingui();
  const { persistedStore, openProjects } = useStorage();
  const showToast = useToast();

  const reportReset = useEffectEvent(() => {
    const message = t`Your settings and Lab progress couldn’t be read. Your packs are safe.`;
    showToast({ tone: 'error', message });
  });
  const reportSaveStatus = useEffectEvent(() => {
    if (!persistedStore.hasFailedSave.getValue() || openProjects.hasFailedSave.getValue()) return;
    const message = t`Your latest changes aren’t saved yet. Free up some space, then try again.`;
    showToast({ tone: 'error', message });
  });

  useEffect(() => {
    if (persistedStore.wasReset) reportReset();
    return persistedStore.hasFailedSave.subscribe(() => reportSaveStatus());
  }, [persistedStore]);
  return null;
}

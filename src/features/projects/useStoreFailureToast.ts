import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDismissToast, useToast } from '../../ui';
import { UNSAVED_CHANGES_MESSAGE, useStorage } from '../storage';

/** Any screen can change the store. Reports its failed save wherever no notice already says so. */
export function useStoreFailureToast(): void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { persistedStore, openProjects } = useStorage();
  const showToast = useToast();
  const dismissToast = useDismissToast();
  const message = t(UNSAVED_CHANGES_MESSAGE);

  useEffect(() => {
    const { subscribe, getValue: hasFailedSave } = persistedStore.hasFailedSave;
    return subscribe(() => {
      const hasNotice = navigation.isFocused() || openProjects.hasFailedSave.getValue();
      if (hasFailedSave() && !hasNotice) showToast({ tone: 'error', message });
    });
  }, [message, navigation, openProjects, persistedStore, showToast]);

  // A notice can also appear after the toast.
  useEffect(
    () => openProjects.hasFailedSave.subscribe(() => dismissToast(message)),
    [dismissToast, message, openProjects],
  );
  useEffect(
    () => navigation.addListener('focus', () => dismissToast(message)),
    [dismissToast, message, navigation],
  );
}

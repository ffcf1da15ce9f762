import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../ui';
import { UNSAVED_CHANGES_MESSAGE, useStorage } from '../storage';

/** Any screen can change the store. Reports its failed save wherever no notice already says so. */
export function useStoreFailureToast(): void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { persistedStore, openProjects } = useStorage();
  const showToast = useToast();
  const message = t(UNSAVED_CHANGES_MESSAGE);

  useEffect(() => {
    const { subscribe, getValue: hasFailedSave } = persistedStore.hasFailedSave;
    return subscribe(() => {
      const hasNotice = navigation.isFocused() || openProjects.hasFailedSave.getValue();
      if (hasFailedSave() && !hasNotice) showToast({ tone: 'error', message });
    });
  }, [message, navigation, openProjects, persistedStore, showToast]);
}

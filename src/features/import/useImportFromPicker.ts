import { useLingui } from '@lingui/react/macro';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/Services';
import { useToast } from '../../ui';
import { useProjectGate } from '../purchases';

/** Returns the action of an Import button: check the project limit, pick a file, and open Import. */
export function useImportFromPicker(): () => Promise<void> {
  const { t } = useLingui();
  const { documents } = useServices();
  const { requestProjectSlot } = useProjectGate();
  const navigation = useRootNavigation();
  const showToast = useToast();

  return async function importFromPicker() {
    if (!(await requestProjectSlot())) return;
    try {
      const document = await documents.pickDocument();
      if (document) navigation.navigate('Import', { document });
    } catch {
      showToast({ tone: 'error', message: t`This file could not be opened` });
    }
  };
}

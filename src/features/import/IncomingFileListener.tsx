import { useEffect } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/Services';

/** Opens Import for each file from another app. Render it once, in a screen that stays mounted. */
export function IncomingFileListener(): null {
  const { documents } = useServices();
  const navigation = useRootNavigation();
  useEffect(
    () => documents.subscribeToIncomingDocuments((document) => navigation.push('Import', { document })),
    [documents, navigation],
  );
  return null;
}

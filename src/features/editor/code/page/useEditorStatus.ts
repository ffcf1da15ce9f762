import { startTransition, useEffect, useState } from 'react';
import type { EditorStatus } from '../../../../editor-page/protocol';
import type { PageConnection } from './PageConnection';

/** The status changes with each keystroke. As a transition, its render yields to input and skips outdated values. */
export function useEditorStatus(connection: PageConnection): EditorStatus | undefined {
  const [status, setStatus] = useState(connection.status);
  useEffect(() => {
    const updateStatus = (): void => startTransition(() => setStatus(connection.status));
    updateStatus();
    return connection.subscribe(({ kind }) => kind === 'statusChanged' && updateStatus());
  }, [connection]);
  return status;
}

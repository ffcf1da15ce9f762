import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { OpenProject } from '../../../storage';
import { PageConnection } from './PageConnection';

/** Returns a connection that shows `path`, and keeps the caret and undo history of `openPaths`. */
export function usePageConnection(
  project: OpenProject,
  path: string,
  openPaths?: readonly string[],
): PageConnection {
  const connection = useMemo(() => new PageConnection(project), [project]);
  useLayoutEffect(() => connection.observeProject(), [connection]);
  useLayoutEffect(() => connection.showFile(path), [connection, path]);
  useEffect(() => {
    if (openPaths) connection.closeOtherFiles([path, ...openPaths]);
  }, [connection, path, openPaths]);
  return connection;
}

import { useCallback, useEffect, useState } from 'react';
import { reconcileTabs, restoreTabs, type SessionTabs } from '../../../core/editing/editorSession';
import { useAppStore } from '../../../store';
import type { OpenProject } from '../../storage';

export interface EditorSession extends SessionTabs {
  readonly splitEnabled: boolean;
  readonly splitRatio: number;
  readonly previewEnabled: boolean;
  /** The code's share of the width, beside the preview. */
  readonly previewRatio: number;
  readonly previewPath?: string;
  readonly previewPinned: boolean;
}

/** The changed fields, or a function that derives them from the current session. */
export type SessionUpdate = Partial<EditorSession> | ((session: EditorSession) => Partial<EditorSession>);

const INITIAL_SESSION: EditorSession = {
  openTabs: [],
  splitEnabled: false,
  splitRatio: 0.5,
  previewEnabled: true,
  previewRatio: 0.55,
  previewPinned: false,
};

/** The project's tabs and panes. They are persisted, and follow files that are moved or deleted. */
export function useEditorSession(project: OpenProject): [EditorSession, (update: SessionUpdate) => void] {
  const store = useAppStore();
  const [session, setSession] = useState((): EditorSession => {
    const row = store.getRow('editorSessions', project.id);
    const storedSession = { ...INITIAL_SESSION, ...row, openTabs: row.openTabs?.map(String) ?? [] };
    return { ...storedSession, ...restoreTabs(storedSession, project.paths) };
  });

  useEffect(() => {
    store.setRow('editorSessions', project.id, { ...session, openTabs: [...session.openTabs] });
  }, [store, project, session]);

  useEffect(
    () =>
      project.subscribe((changes) => {
        if (!changes.some(({ kind }) => kind === 'move' || kind === 'delete')) return;
        const { paths } = project;
        setSession((current) => ({ ...current, ...reconcileTabs(current, paths, changes) }));
      }),
    [project],
  );

  const updateSession = useCallback(
    (update: SessionUpdate) =>
      setSession((current) => ({ ...current, ...(typeof update === 'function' ? update(current) : update) })),
    [],
  );
  return [session, updateSession];
}

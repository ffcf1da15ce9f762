import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { getPaneTab, openTab, type PaneId } from '../../../core/editing/editorSession';
import { getFunctionName } from '../../../core/pack/packPaths';
import { isUtf8Text } from '../../../core/pack/packText';
import type { RootStackRoutes } from '../../../navigation/routes';
import { useDialog, useToast } from '../../../ui';
import { ObservableValue } from '../../../core/observable/ObservableValue';
import type { OpenProject } from '../../storage';
import type { CaretPosition, CodePaneHandle } from '../code';
import { useEditorSession } from './useEditorSession';
import {
  WorkspaceContext,
  type CodeLocation,
  type EntryDialog,
  type ToolName,
  type Workspace,
} from './useWorkspace';

interface WorkspaceProviderProps {
  readonly project: OpenProject;
  readonly routeParams: RootStackRoutes['Editor'];
  readonly children: ReactNode;
}

export function WorkspaceProvider({ project, routeParams, children }: WorkspaceProviderProps): ReactNode {
  const { t } = useLingui();
  const showToast = useToast();
  const [session, updateSession] = useEditorSession(project);
  const [lastFocusedPaneId, setFocusedPaneId] = useState<PaneId>('primary');
  const focusedPaneId = session.splitEnabled ? lastFocusedPaneId : 'primary';
  const primaryRef = useRef<CodePaneHandle>(null);
  const secondaryRef = useRef<CodePaneHandle>(null);
  const paneRefs = useMemo(() => ({ primary: primaryRef, secondary: secondaryRef }), []);
  const [caret] = useState(() => new ObservableValue<CaretPosition | undefined>(undefined));
  const [revealRequest, setRevealRequest] = useState<CodeLocation & { paneId: PaneId }>();

  // An effect, because the pane may mount only in the render that opens its first tab.
  useEffect(() => {
    if (revealRequest?.line === undefined) return;
    const { paneId, path, line, from, to } = revealRequest;
    paneRefs[paneId].current?.revealLine(
      path,
      line,
      from === undefined ? undefined : { from, to: to ?? from },
    );
  }, [paneRefs, revealRequest]);

  function showLocation(location: CodeLocation, paneId = focusedPaneId): void {
    const text = project.readText(location.path);
    if (text === undefined) return;
    if (getFunctionName(location.path) === undefined && !isUtf8Text(text)) {
      showToast({ message: t`This file isn’t text, so it can’t be opened here. It stays in your pack.` });
      return;
    }
    updateSession(openTab(session, location.path, paneId));
    setFocusedPaneId(paneId);
    setRevealRequest({ ...location, paneId });
  }

  function openLocation(location: CodeLocation, paneId?: PaneId): void {
    showLocation(location, paneId);
    if (!session.previewPinned && getFunctionName(location.path) !== undefined)
      updateSession({ previewPath: location.path });
  }

  const openRouteLocation = useEffectEvent(({ path, line }: RootStackRoutes['Editor']) => {
    if (path === undefined) return;
    if (line === undefined) openLocation({ path });
    else showLocation({ path, line });
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Other screens send a location as route params.
  useEffect(() => openRouteLocation(routeParams), [routeParams]);

  const workspace: Workspace = {
    project,
    session,
    updateSession,
    focusedPaneId,
    setFocusedPaneId,
    paneRefs,
    getFocusedPane: () => paneRefs[focusedPaneId].current,
    activePath: getPaneTab(session, focusedPaneId),
    caret,
    showLocation,
    openLocation,
    toolDialog: useDialog<ToolName>(),
    entryDialog: useDialog<EntryDialog>(),
  };
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

import { createContext, use, type RefObject } from 'react';
import type { PaneId } from '../../../core/editing/editorSession';
import type { PackEntry } from '../../../core/editing/packEntry';
import type { DialogState } from '../../../ui';
import type { ObservableValue } from '../../../core/observable/ObservableValue';
import type { OpenProject } from '../../storage';
import type { CaretPosition, CodePaneHandle } from '../code';
import type { EditorSession, SessionUpdate } from './useEditorSession';

export interface CodeLocation {
  readonly path: string;
  /** Starts at 1. Without it, the file opens where it was left. */
  readonly line?: number;
  /** The columns to select. */
  readonly from?: number;
  readonly to?: number;
}

export type ToolName =
  | 'menu'
  | 'files'
  | 'quickOpen'
  | 'search'
  | 'problems'
  | 'symbols'
  | 'updatePack'
  | 'textSettings'
  | 'shortcuts';

export interface EntryDialog {
  readonly kind: 'menu' | 'create' | 'rename' | 'move';
  readonly entry: PackEntry;
}

/** What the parts of the editor screen share. */
export interface Workspace {
  readonly project: OpenProject;
  readonly session: EditorSession;
  readonly updateSession: (update: SessionUpdate) => void;
  readonly focusedPaneId: PaneId;
  readonly setFocusedPaneId: (paneId: PaneId) => void;
  readonly paneRefs: Readonly<Record<PaneId, RefObject<CodePaneHandle | null>>>;
  readonly getFocusedPane: () => CodePaneHandle | null;
  /** The file in the focused pane. */
  readonly activePath: string | undefined;
  /** Not React state, so that moving the caret re-renders only its observers. */
  readonly caret: ObservableValue<CaretPosition | undefined>;
  /** Shows the location in the focused pane. */
  readonly showLocation: (location: CodeLocation, paneId?: PaneId) => void;
  /** Also makes the file the previewed function, unless the preview is pinned. */
  readonly openLocation: (location: CodeLocation, paneId?: PaneId) => void;
  readonly toolDialog: DialogState<ToolName>;
  readonly entryDialog: DialogState<EntryDialog>;
}

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceProvider ancestor');
  return workspace;
}

/** The props that bind a sheet to the tool `name`. */
export function useToolSheet(name: ToolName): { isOpen: boolean; onClose: () => void } {
  const { isOpen, value, closeDialog } = useWorkspace().toolDialog;
  return { isOpen: isOpen && value === name, onClose: closeDialog };
}

import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpen from 'lucide-react-native/icons/book-open';
import Box from 'lucide-react-native/icons/box';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileSearch from 'lucide-react-native/icons/file-search';
import Files from 'lucide-react-native/icons/files';
import Hammer from 'lucide-react-native/icons/hammer';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Moon from 'lucide-react-native/icons/moon';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import Sun from 'lucide-react-native/icons/sun';
import Tags from 'lucide-react-native/icons/tags';
import TextSearch from 'lucide-react-native/icons/text-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { FUNCTIONS_DIRECTORY } from '../../../core/pack/packPaths';
import { useRootNavigation } from '../../../navigation/routes';
import { usePreference } from '../../../store';
import { useTheme } from '../../../ui';
import { useProjectValue } from '../../storage';
import { usePreviewFunction } from './usePreviewFunction';
import { useWorkspace, type ToolName } from './useWorkspace';
import { useWorkspaceLayout } from './useWorkspaceLayout';

export interface WorkspaceAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
}

type PaneCommand = 'undo' | 'redo' | 'openFind' | 'openSnippets' | 'openHelp' | 'fixAll';
type OtherActionName =
  'newTab' | 'split' | 'theme' | 'preview' | 'pinPreview' | 'builders' | 'manifest' | 'export';
export type WorkspaceActionName = ToolName | PaneCommand | OtherActionName;

/** Every action of the header, the menu and the shortcuts, declared once. */
export function useWorkspaceActions(): Readonly<Record<WorkspaceActionName, WorkspaceAction>> {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { project, session, updateSession, activePath, getFocusedPane, toolDialog, entryDialog } =
    useWorkspace();
  const { hasInlinePreview } = useWorkspaceLayout();
  const entryFunction = usePreviewFunction();
  const isReadOnly = useProjectValue(project, 'isReadOnly');
  const isDark = useTheme().colorScheme === 'dark';
  const [, setTheme] = usePreference('theme');
  const projectId = project.id;

  /** The page's keyboard would otherwise stay up over the next sheet or screen. */
  function createBlurringAction(label: string, icon: LucideIcon, runAction: () => void): WorkspaceAction {
    function onPress(): void {
      getFocusedPane()?.blur();
      runAction();
    }
    return { label, icon, onPress };
  }

  function createToolAction(name: ToolName, label: string, icon: LucideIcon): WorkspaceAction {
    return createBlurringAction(label, icon, () => toolDialog.openDialog(name));
  }

  function createPaneAction(command: PaneCommand, label: string, icon: LucideIcon): WorkspaceAction {
    const editsText = command !== 'openFind' && command !== 'openHelp';
    return {
      label,
      icon,
      isDisabled: activePath === undefined || (editsText && isReadOnly),
      onPress: () => getFocusedPane()?.[command](),
    };
  }

  function createToggleAction(
    name: 'splitEnabled' | 'previewEnabled' | 'previewPinned',
    label: string,
    icon: LucideIcon,
  ): WorkspaceAction {
    return {
      label,
      icon,
      isChecked: session[name],
      onPress: () => updateSession({ [name]: !session[name] }),
    };
  }

  function openCreateDialog(): void {
    toolDialog.closeDialog();
    entryDialog.openDialog({ kind: 'create', entry: { path: FUNCTIONS_DIRECTORY, isDirectory: true } });
  }

  return {
    menu: createToolAction('menu', t`More`, Ellipsis),
    files: createToolAction('files', t`Files`, Files),
    quickOpen: createToolAction('quickOpen', t`Quick open`, FileSearch),
    search: createToolAction('search', t`Find in pack`, TextSearch),
    problems: createToolAction('problems', t`Problems`, CircleAlert),
    symbols: createToolAction('symbols', t`Find uses`, Tags),
    updatePack: { ...createToolAction('updatePack', t`Update pack`, CircleArrowUp), isDisabled: isReadOnly },
    textSettings: createToolAction('textSettings', t`Text size`, ALargeSmall),
    shortcuts: createToolAction('shortcuts', t`Shortcuts`, Keyboard),
    undo: createPaneAction('undo', t`Undo`, Undo2),
    redo: createPaneAction('redo', t`Redo`, Redo2),
    openFind: createPaneAction('openFind', t`Find`, Search),
    openSnippets: createPaneAction('openSnippets', t`Snippets`, Puzzle),
    openHelp: createPaneAction('openHelp', t`Command help`, BookOpen),
    fixAll: createPaneAction('fixAll', t`Fix all`, WandSparkles),
    newTab: { ...createBlurringAction(t`New function`, Plus, openCreateDialog), isDisabled: isReadOnly },
    split: createToggleAction('splitEnabled', t`Split view`, Columns2),
    pinPreview: createToggleAction('previewPinned', t`Pin preview`, Pin),
    preview: hasInlinePreview
      ? createToggleAction('previewEnabled', t`Preview`, Box)
      : createBlurringAction(t`Preview`, Box, () =>
          navigation.navigate('Preview', { projectId, entryFunction }),
        ),
    theme: {
      label: isDark ? t`Light theme` : t`Dark theme`,
      icon: isDark ? Sun : Moon,
      onPress: () => setTheme(isDark ? 'light' : 'dark'),
    },
    builders: createBlurringAction(t`Builders`, Hammer, () => navigation.navigate('Builders', { projectId })),
    manifest: createBlurringAction(t`Manifest`, FileCog, () =>
      navigation.navigate('Manifest', { projectId }),
    ),
    export: createBlurringAction(t`Export`, Share, () => navigation.navigate('Export', { projectId })),
  };
}

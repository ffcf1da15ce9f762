import type { FileChange } from '../pack/packFiles';
import { getFunctionName, MAIN_FUNCTION_PATH } from '../pack/packPaths';

export type PaneId = 'primary' | 'secondary';

/** Both panes share one list of tabs. A tab is a file's path. */
export interface SessionTabs {
  readonly openTabs: readonly string[];
  readonly activeTab?: string;
  readonly secondaryTab?: string;
}

export function getPaneTab(tabs: SessionTabs, paneId: PaneId): string | undefined {
  return paneId === 'primary' ? tabs.activeTab : tabs.secondaryTab;
}

/** Shows `path` in the pane. The other pane keeps its tab, unless it has none. */
export function openTab(
  { openTabs, activeTab, secondaryTab }: SessionTabs,
  path: string,
  paneId: PaneId,
): SessionTabs {
  return {
    openTabs: openTabs.includes(path) ? openTabs : [...openTabs, path],
    activeTab: paneId === 'primary' ? path : (activeTab ?? path),
    secondaryTab: paneId === 'secondary' ? path : (secondaryTab ?? path),
  };
}

/** A pane that showed the tab moves to the tab on its right, or else on its left. */
export function closeTab(tabs: SessionTabs, path: string): SessionTabs {
  const openTabs = tabs.openTabs.filter((tab) => tab !== path);
  const adjacentTab = openTabs[tabs.openTabs.indexOf(path)] ?? openTabs.at(-1);
  return {
    openTabs,
    activeTab: tabs.activeTab === path ? adjacentTab : tabs.activeTab,
    secondaryTab: tabs.secondaryTab === path ? adjacentTab : tabs.secondaryTab,
  };
}

/** Puts the tabs of `paths` back where `previousTabs` had them. Tabs that were opened or closed since stay so. */
export function reopenTabs(
  tabs: SessionTabs,
  previousTabs: SessionTabs,
  paths: readonly string[],
): SessionTabs {
  const reopenedTabs = previousTabs.openTabs.filter(
    (tab) => paths.includes(tab) && !tabs.openTabs.includes(tab),
  );
  const openTabs = [...tabs.openTabs];
  for (const tab of reopenedTabs) openTabs.splice(previousTabs.openTabs.indexOf(tab), 0, tab);
  const selectTab = (paneId: PaneId): string | undefined =>
    reopenedTabs.find((tab) => tab === getPaneTab(previousTabs, paneId)) ??
    getPaneTab(tabs, paneId) ??
    openTabs[0];
  return { openTabs, activeTab: selectTab('primary'), secondaryTab: selectTab('secondary') };
}

/** Follows the moves in `changes`, then closes the tabs whose files are not among `paths`. */
export function reconcileTabs(
  tabs: SessionTabs,
  paths: readonly string[],
  changes: readonly FileChange[] = [],
): SessionTabs {
  const moves = changes.filter((change) => change.kind === 'move');
  const getCurrentPath = (tab: string): string =>
    moves.find(({ path }) => path === tab)?.destinationPath ?? tab;
  const movedTabs: SessionTabs = {
    openTabs: tabs.openTabs.map(getCurrentPath),
    activeTab: tabs.activeTab && getCurrentPath(tabs.activeTab),
    secondaryTab: tabs.secondaryTab && getCurrentPath(tabs.secondaryTab),
  };
  return movedTabs.openTabs.filter((tab) => !paths.includes(tab)).reduce(closeTab, movedTabs);
}

/** The tabs to start with: the stored ones that still exist, or else `main` or the first function. */
export function restoreTabs(storedTabs: SessionTabs, paths: readonly string[]): SessionTabs {
  const tabs = reconcileTabs(storedTabs, paths);
  const firstPath = paths.includes(MAIN_FUNCTION_PATH) ? MAIN_FUNCTION_PATH : paths.find(getFunctionName);
  return tabs.openTabs.length === 0 && firstPath !== undefined ? openTab(tabs, firstPath, 'primary') : tabs;
}

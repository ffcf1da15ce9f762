import {
  closeTab,
  openTab,
  reconcileTabs,
  reopenTabs,
  restoreTabs,
} from '../../../src/core/editing/editorSession';

const TABS = { openTabs: ['a', 'b', 'c'], activeTab: 'b', secondaryTab: 'c' };

it('opens a file in one pane only', () => {
  expect(openTab(TABS, 'a', 'secondary')).toEqual({ ...TABS, secondaryTab: 'a' });
});

it('selects the tab on the right of a closed tab', () => {
  expect(closeTab(TABS, 'b').activeTab).toBe('c');
});

it('selects the tab on the left of a closed last tab', () => {
  expect(closeTab(TABS, 'c').secondaryTab).toBe('b');
});

it('reopens a tab at its previous index in its previous pane', () => {
  expect(reopenTabs(closeTab(TABS, 'b'), TABS, ['b'])).toEqual(TABS);
});

it('opens no tab for a restored file that had none', () => {
  expect(reopenTabs(TABS, TABS, ['z'])).toEqual(TABS);
});

it('does not reopen a tab that the user closed after the deletion', () => {
  const tabs = closeTab(closeTab(TABS, 'b'), 'c');
  expect(reopenTabs(tabs, TABS, ['b']).openTabs).toEqual(['a', 'b']);
});

it('follows a moved file', () => {
  const changes = [{ kind: 'move', path: 'b', destinationPath: 'z' }];
  expect(reconcileTabs(TABS, ['a', 'z', 'c'], changes)).toEqual({
    ...TABS,
    openTabs: ['a', 'z', 'c'],
    activeTab: 'z',
  });
});

it('closes the tabs of deleted files', () => {
  expect(reconcileTabs(TABS, ['a'])).toEqual({ openTabs: ['a'], activeTab: 'a', secondaryTab: 'a' });
});

it('starts on main when no stored tab exists', () => {
  const paths = ['functions/a.mcfunction', 'functions/main.mcfunction'];
  expect(restoreTabs(TABS, paths).openTabs).toEqual(['functions/main.mcfunction']);
});

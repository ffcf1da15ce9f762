export { CodePane } from './CodePane';
export type {
  CaretPosition,
  CodePaneHandle,
  CodePaneProps,
  PackFix,
  ScreenShortcutId,
} from './CodePaneProps';
export { HighlightedCode } from './HighlightedCode';
export { ShortcutSheet } from './shortcuts/ShortcutSheet';

// Everything that the app and the page share. Messages cross as JSON.
import type { CompletionContext, Completion } from '../core/language/completion/completion';
import type { Diagnostic } from '../core/language/diagnostic';
import type { Fix } from '../core/language/fix';
import type { LineContext } from '../core/language/lineContext';
import type { SignatureHelp } from '../core/language/signature/signatureHelp';
import type { PackSymbol } from '../core/language/symbols/packSymbol';
import type { TextRange } from '../core/language/textRange';
import type { ChangeMessage } from './ChangeChannel';
import type { AppShortcutId } from './shortcutKeys';
import type { TokenColorName } from './tokenStyles';

export { ChangeChannel, type ChangeMessage } from './ChangeChannel';
export { APP_SHORTCUT_KEYS, type AppShortcutId, PAGE_SHORTCUT_KEYS } from './shortcutKeys';
export { applyTextChanges, getTextChanges } from './textChanges';
export { TOKEN_STYLES } from './tokenStyles';

/** From the app to the page. The app sends nothing before the `ready` event. */
export type PageCommand = Readonly<
  | { kind: 'configure'; configuration: PageConfiguration }
  | { kind: 'openDocument'; documentId: number; text: string }
  | { kind: 'showDocument'; documentId: number; language: DocumentLanguage }
  | { kind: 'changeDocument'; documentId: number; message: ChangeMessage }
  | { kind: 'revealLocation'; documentId: number; location: TextLocation }
  | { kind: 'closeDocument'; documentId: number }
  | { kind: 'runAction'; action: EditorAction }
  | { kind: 'typeText'; text: string }
  | { kind: 'acceptCompletion'; completion: Pick<Completion, 'kind' | 'label'> }
  | { kind: 'insertSnippet'; body: string }
  | { kind: 'replaceLine'; replacement: LineReplacement }
  | { kind: 'fixAll' | 'cancelFixAll' | 'focus' | 'blur' }
>;

/** From the page to the app. */
export type PageEvent = Readonly<
  | { kind: 'ready' }
  | { kind: 'documentChanged'; documentId: number; message: ChangeMessage }
  | { kind: 'documentClosed'; documentId: number }
  | { kind: 'statusChanged'; documentId: number; status: EditorStatus }
  | { kind: 'functionCallPressed'; functionName: string }
  | { kind: 'shortcutPressed'; shortcutId: AppShortcutId }
  | { kind: 'fixAllProgressed'; progress: number }
  | { kind: 'fixAllCompleted'; fixCount: number }
  | { kind: 'fixAllCancelled' }
>;

/** An omitted key keeps its current value, and null clears it. */
export interface PageConfiguration {
  readonly appearance?: Appearance;
  readonly labels?: PageLabels;
  readonly isReadOnly?: boolean;
  readonly lineContext?: LineContext;
  readonly completionContext?: CompletionContext;
  /** The height of what the app draws over the bottom of the page. The caret stays above it. */
  readonly bottomInset?: number;
  readonly lineGap?: LineGap | null;
  readonly findQuery?: FindQuery | null;
  readonly targetLines?: LineRange | null;
}

export interface Appearance {
  readonly colors: Readonly<Record<SurfaceColorName | SignalColorName | TokenColorName, string>>;
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly hasSoftWrap: boolean;
}

type SurfaceColorName = 'surface' | 'surfaceRaised' | 'border';
type SignalColorName = 'accent' | 'accentSurface' | 'error' | 'warning' | 'warningSurface';

/** In the user's language. */
export interface PageLabels {
  readonly textArea: string;
  readonly emptyFunction: string;
}

export type DocumentLanguage = 'function' | 'json' | 'text';

export type EditorAction =
  | 'acceptCompletion'
  | 'startCompletion'
  | 'undo'
  | 'redo'
  | 'toggleComment'
  | 'duplicateLine'
  | 'moveLeft'
  | 'moveRight'
  | 'moveUp'
  | 'moveDown'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll';

/** A range of columns in one line. Lines start at 1, and columns at 0. */
export interface TextLocation extends TextRange {
  readonly line: number;
}

/** Inclusive. */
export interface LineRange {
  readonly firstLine: number;
  readonly lastLine: number;
}

/** Empty space below `line`. */
export interface LineGap {
  readonly line: number;
  readonly height: number;
}

/** Ignored unless the line still reads `oldText`. */
export interface LineReplacement {
  readonly line: number;
  readonly oldText: string;
  readonly newText: string;
}

/** What the app shows around the caret. The page sends it at most once a frame. */
export interface EditorStatus extends LineStatus {
  readonly caret: TextLocation;
  /** Empty unless the selection is short and within one line. */
  readonly selectedText: string;
  readonly isFocused: boolean;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly completion?: CompletionStatus;
  readonly problem?: CaretProblem;
  /** The y coordinate in the page below the text of the problem's line. */
  readonly problemLineBottom?: number;
  readonly find?: FindStatus;
}

export interface LineStatus {
  readonly signatureHelp?: SignatureHelp;
  readonly symbol?: PackSymbol;
  /** True in a chat message or rawtext, where § codes apply. */
  readonly isInMessage?: boolean;
  /** The line's rawtext or formatted message, with its § codes. */
  readonly formattedText?: string;
}

export interface CompletionStatus {
  readonly items: readonly Completion[];
  readonly selectedIndex: number;
  /** The caret's rectangle in the page. */
  readonly anchor: { readonly left: number; readonly top: number; readonly bottom: number };
}

export interface CaretProblem {
  readonly line: number;
  readonly lineText: string;
  readonly diagnostic: Diagnostic;
  readonly fixes: readonly Fix[];
}

export interface FindQuery {
  readonly searchText: string;
  readonly replacementText: string;
  readonly isCaseSensitive: boolean;
}

/** Counting stops here, so that typing in a long file stays fast during a search. */
export const MAX_MATCH_COUNT = 999;

export interface FindStatus {
  readonly matchCount: number;
  /** Starts at 1. It is 0 when the selection is not a match. */
  readonly matchNumber: number;
}

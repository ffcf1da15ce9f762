import { EditorView } from '@codemirror/view';
import type { Appearance, PageConfiguration } from './protocol';
import { TOKEN_STYLES } from './tokenStyles';

/** Sets the CSS variables that `editorTheme` reads. */
export function setThemeVariables(
  { style }: HTMLElement,
  { appearance, bottomInset }: PageConfiguration,
): void {
  if (bottomInset !== undefined) style.setProperty('--bottomInset', `${bottomInset}px`);
  if (appearance === undefined) return;
  for (const [name, color] of Object.entries(appearance.colors)) style.setProperty(`--${name}`, color);
  style.setProperty('--fontSize', `${appearance.fontSize}px`);
  style.setProperty('--lineHeight', `${appearance.lineHeight}px`);
}

const TOKEN_RULES = Object.fromEntries(
  Object.entries(TOKEN_STYLES).map(([kind, { color, isBold }]) => [
    `.cm-token-${kind}`,
    { color: `var(--${color})`, fontWeight: isBold ? '600' : '400' },
  ]),
);

function createTint(colorName: keyof Appearance['colors'], opacityPercent: number): string {
  return `color-mix(in srgb, var(--${colorName}) ${opacityPercent}%, transparent)`;
}

export const editorTheme = EditorView.theme({
  '&': {
    height: '100%',
    color: 'var(--text)',
    backgroundColor: 'var(--surface)',
    fontSize: 'var(--fontSize)',
  },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    fontFamily: '"IBM Plex Mono", monospace',
    fontVariantLigatures: 'none',
    lineHeight: 'var(--lineHeight)',
    overscrollBehavior: 'contain',
    scrollbarColor: 'var(--border) transparent',
  },
  '.cm-content': {
    // With room to scroll past the end, the last lines stay still when the completion list closes.
    padding: '8px 0 max(70vh, var(--bottomInset, 0px) + var(--lineHeight))',
    caretColor: 'var(--accent)',
  },
  '.cm-content ::selection': { backgroundColor: createTint('identifier', 30) },
  '.cm-line': { padding: '0 12px 0 6px' },
  '.cm-lineWrapping .cm-line': { paddingLeft: 'calc(6px + 2ch)', textIndent: '-2ch' },
  '.cm-placeholder': { color: 'var(--textMuted)', textIndent: '0' },
  '.cm-specialChar': { color: 'var(--error)' },

  '.cm-gutters': {
    color: 'var(--textMuted)',
    backgroundColor: 'var(--surface)',
    border: 'none',
    userSelect: 'none',
  },
  '.cm-lineNumbers .cm-gutterElement': {
    minWidth: 'calc(2ch + 6px)',
    padding: '0 6px 0 0',
    fontSize: '0.87em',
  },
  '.cm-activeLine, .cm-activeLineGutter': { backgroundColor: 'transparent' },
  '&.cm-focused .cm-activeLine, &.cm-focused .cm-activeLineGutter': {
    backgroundColor: 'var(--surfaceRaised)',
  },
  '.cm-activeLineGutter': { color: 'var(--text)' },
  '& .cm-scroller .cm-targetLine': { backgroundColor: 'var(--accentSurface)' },

  ...TOKEN_RULES,
  '.cm-functionLink': { textDecoration: 'underline', textUnderlineOffset: '4px', cursor: 'pointer' },

  '.cm-lintRange': {
    backgroundImage: 'none',
    textDecorationLine: 'underline',
    textDecorationStyle: 'wavy',
    textDecorationSkipInk: 'none',
    textUnderlineOffset: '4px',
  },
  '.cm-lintRange-error': { textDecorationColor: 'var(--error)' },
  '.cm-lintRange-warning': { textDecorationColor: 'var(--warning)' },
  '.cm-lintPoint-error:after': { borderBottomColor: 'var(--error)' },
  '.cm-lintPoint-warning:after': { borderBottomColor: 'var(--warning)' },
  '.cm-gutter-lint': { width: '18px' },
  '.cm-gutter-lint .cm-gutterElement': { padding: 'calc(var(--lineHeight) / 2 - 5px) 0 0 6px' },
  // The shapes differ so that severity does not depend on colour alone.
  '.cm-lint-marker': { content: 'normal', width: '10px', height: '10px' },
  '.cm-lint-marker-error': { backgroundColor: 'var(--error)', clipPath: 'circle(45%)' },
  '.cm-lint-marker-warning': {
    backgroundColor: 'var(--warning)',
    clipPath: 'polygon(50% 0, 100% 95%, 0 95%)',
  },

  '.cm-panels': { display: 'none' },
  '.cm-searchMatch': {
    backgroundColor: 'var(--warningSurface)',
    borderRadius: '2px',
    outline: `1px solid ${createTint('warning', 45)}`,
  },
  '.cm-searchMatch-selected': { outline: '2px solid var(--warning)' },
});

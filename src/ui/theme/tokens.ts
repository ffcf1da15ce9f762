export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const size = {
  touchTarget: 44,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  /** Windows at least this wide get a sidebar and side-by-side panes. */
  wideBreakpoint: 700,
  shortBreakpoint: 500,
  sidebarWidth: 220,
  railWidth: 96,
  dialogWidth: 400,
  sheetWidth: 520,
  formWidth: 640,
} as const;

export const durationMs = { press: 150, panel: 200 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = {
  card: '0 1px 3px rgba(15, 19, 24, 0.08)',
  floating: '0 12px 32px rgba(0, 0, 0, 0.28)',
} as const;

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  mono: 'IBMPlexMono_400Regular',
  monoSemibold: 'IBMPlexMono_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.7 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  bodySmall: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14 },
  code: { fontFamily: fontFamily.mono, fontSize: 15, lineHeight: 24 },
  codeSmall: { fontFamily: fontFamily.mono, fontSize: 13, lineHeight: 20 },
} as const;

export type TextVariant = keyof typeof typography;

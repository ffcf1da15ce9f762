export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F5F1',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDE7',
  border: '#D9DFD6',
  text: '#171D19',
  textMuted: '#58645C',
  accent: '#17753A',
  accentEdge: '#10592B',
  onAccent: '#FFFFFF',
  accentSurface: '#E1F3E5',
  error: '#BE2A2A',
  errorSurface: '#FCEAE8',
  warning: '#855700',
  warningSurface: '#FFF3D6',
  command: '#7337C4',
  selector: '#08707E',
  coordinate: '#AC4A08',
  string: '#34701A',
  identifier: '#1D5BC2',
  number: '#806000',
  /** The unfilled part of a slider. */
  track: '#C3CBC0',
  /** Behind sheets and dialogs. */
  scrim: '#0F131873',
  /** Controls that float over a 3D scene or artwork. */
  overlay: '#111A23DB',
  onOverlay: '#FFFFFF',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0F1318',
  surface: '#171C23',
  surfaceRaised: '#232A34',
  border: '#2E3743',
  text: '#EAEEF3',
  textMuted: '#9AA6B6',
  accent: '#5BD67D',
  accentEdge: '#41A85E',
  onAccent: '#07210F',
  accentSurface: '#17301F',
  error: '#FF8080',
  errorSurface: '#38201F',
  warning: '#F5C15C',
  warningSurface: '#33290F',
  command: '#C9A2FF',
  selector: '#5FD4E0',
  coordinate: '#FFB072',
  string: '#A5DB8A',
  identifier: '#8AB8FF',
  number: '#F5D573',
  track: '#566173',
  scrim: '#000000A6',
  overlay: LIGHT_COLORS.overlay,
  onOverlay: LIGHT_COLORS.onOverlay,
};

export const COLORS: Readonly<Record<ColorScheme, Colors>> = { light: LIGHT_COLORS, dark: DARK_COLORS };

import { BUTTON_COLORS } from '../../../src/ui/buttonVariants';
import { COLORS } from '../../../src/ui/theme/colors';
import { TONE_COLORS } from '../../../src/ui/theme/tones';

const MIN_TEXT_CONTRAST = 4.5;

const SURFACE_NAMES = ['background', 'surface', 'surfaceRaised'];
const TEXT_NAMES = ['text', 'textMuted', 'accent', 'error', 'warning'];
const SYNTAX_NAMES = ['command', 'selector', 'coordinate', 'string', 'identifier', 'number'];

/** The WCAG 2 relative luminance. A translucent colour is laid over white, the worst case for light text. */
function getLuminance(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((value) => value * alpha + 1 - alpha)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregroundNames, backgroundNames) {
  return foregroundNames.flatMap((foreground) =>
    backgroundNames.map((background) => ({ foreground, background })),
  );
}

it('measures the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS))('the %s theme reaches a contrast of 4.5', (_, colors) => {
  it.each([
    ['text on each surface', combineColors(TEXT_NAMES, SURFACE_NAMES)],
    ['code on each surface', combineColors(SYNTAX_NAMES, SURFACE_NAMES)],
    ['notices', combineColors(['text', 'textMuted'], ['accentSurface', 'warningSurface', 'errorSurface'])],
    ['badges', Object.values(TONE_COLORS)],
    ['filled buttons', Object.values(BUTTON_COLORS).filter(({ background }) => background)],
  ])('for %s', (_, pairs) => {
    const faintPairs = pairs.filter(
      ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(faintPairs).toEqual([]);
  });
});

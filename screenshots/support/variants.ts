const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const TABLET_INSETS = { ...NO_INSETS, top: 24, bottom: 20 };

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { ...NO_INSETS, top: 24, bottom: 16 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, insets: TABLET_INSETS },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, insets: TABLET_INSETS },
};

/** What a scenario runs in between captures. */
export const BASE_VARIANT = { ...DEVICES.phone, colorScheme: 'light', language: 'en-US', fontScale: 1 };

const VARIANTS = [
  ...Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    ['light', 'dark'].map((colorScheme) => ({
      ...BASE_VARIANT,
      ...device,
      name: `${deviceName}-${colorScheme}`,
      colorScheme,
    })),
  ),
  ...['de', 'ru', 'ja'].map((language) => ({ ...BASE_VARIANT, ...DEVICES.small, name: language, language })),
  { ...BASE_VARIANT, name: 'large-text', fontScale: 2 },
];

/** Returns the variants named in the comma-separated VARIANTS variable, or else all. */
export function getSelectedVariants() {
  return process.env.VARIANTS?.split(',').map(getVariant) ?? VARIANTS;
}

function getVariant(name) {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (!variant) {
    const names = VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new Error(`VARIANTS must name some of ${names}, got "${name}"`);
  }
  return variant;
}

/** The three coordinates of a color in some color space. */
export type ColorVector = readonly [number, number, number];

const LINEAR_INTENSITIES = Float64Array.from({ length: 256 }, (_, channel) => {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

/** Converts sRGB bytes to Björn Ottosson's OKLab, in which distance follows perceived difference. */
export function convertToOklab(redByte: number, greenByte: number, blueByte: number): ColorVector {
  const red = LINEAR_INTENSITIES[redByte]!;
  const green = LINEAR_INTENSITIES[greenByte]!;
  const blue = LINEAR_INTENSITIES[blueByte]!;
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  return [
    0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  ];
}

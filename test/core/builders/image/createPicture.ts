import { TRANSPARENT } from '../../../../src/core/art/color';
import { createImage, setPixel } from '../../../../src/core/art/image';
import { encodePicture } from '../../../../src/core/builders/image/encodedPicture';
import { runTaskSync } from '../../../../src/core/scheduler';

const COLORS = { R: 0x942424, B: 0x2e3191, W: 0xffffff, w: 0xf0ece8, '.': TRANSPARENT };

export function paintImage(width: number, height: number, getColor: (x: number, y: number) => number) {
  const image = createImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) setPixel(image, x, y, getColor(x, y));
  }
  return image;
}

/** One character for each pixel: R is red, B blue, W white, w nearly white and `.` transparent. */
export function parseImage(...rows: string[]) {
  return paintImage(rows[0]!.length, rows.length, (x, y) => COLORS[rows[y]![x]!]);
}

export function encodeImage(image) {
  return runTaskSync(encodePicture(image));
}

export function createPicture(...rows: string[]) {
  return encodeImage(parseImage(...rows));
}

export function createCirclePicture(diameter: number) {
  const radius = diameter / 2;
  return encodeImage(
    paintImage(diameter, diameter, (x, y) =>
      Math.hypot(x + 0.5 - radius, y + 0.5 - radius) <= radius ? COLORS.R : TRANSPARENT,
    ),
  );
}

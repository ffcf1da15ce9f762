import { extractSubject } from '../../../../src/core/builders/image/extractSubject';
import { runTaskSync } from '../../../../src/core/scheduler';
import { createPicture, encodeImage, paintImage } from './createPicture';

const RED = 0x942424;
const WHITE = 0xffffff;
const SUBJECT_SIZE = { width: 41, height: 41 };

const createGray = (level) => Math.round(level) * 0x010101;
const getCenterDistance = (x, y) => Math.max(Math.abs(x - 70), Math.abs(y - 70));

/** Extracts a square of SUBJECT_SIZE from the center of a photo of 140 × 140 pixels. */
function extractSquare(getBackgroundColor, subjectColor = RED) {
  const image = paintImage(140, 140, (x, y) =>
    getCenterDistance(x, y) <= 20 ? subjectColor : getBackgroundColor(x, y),
  );
  const { width, height } = runTaskSync(extractSubject(encodeImage(image), true))!;
  return { width, height };
}

it('removes a wall that darkens towards the floor', () => {
  expect(extractSquare((_, y) => createGray(240 - y))).toEqual(SUBJECT_SIZE);
});

it('removes a wall that is brightest behind the subject', () => {
  expect(extractSquare((x, y) => createGray(250 - Math.hypot(x - 70, y - 70)))).toEqual(SUBJECT_SIZE);
});

it('keeps a gray subject in front of a gray wall', () => {
  expect(extractSquare((_, y) => createGray(240 - y / 2), createGray(120))).toEqual(SUBJECT_SIZE);
});

it('keeps a gray drawing that fades into an even background', () => {
  const getHaloColor = (x, y) => createGray(Math.min(255, 120 + 5 * (getCenterDistance(x, y) - 20)));
  expect(extractSquare(getHaloColor, createGray(120)).width).toBeGreaterThanOrEqual(SUBJECT_SIZE.width);
});

it('removes a speck below the subject', () => {
  expect(extractSquare((x, y) => (x === 10 && y === 130 ? RED : WHITE))).toEqual(SUBJECT_SIZE);
});

it('keeps a second, smaller subject', () => {
  expect(extractSquare((x, y) => (getCenterDistance(x - 40, y) <= 4 ? RED : WHITE)).width).toBe(65);
});

it('removes an edge that blends subject and background', () => {
  expect(extractSquare((x, y) => (x === 91 && Math.abs(y - 70) <= 20 ? 0xca9292 : WHITE))).toEqual(
    SUBJECT_SIZE,
  );
});

it('keeps a detached pixel of pixel art', () => {
  const rows = [
    'W'.repeat(20),
    ...Array(16).fill(`W${'R'.repeat(16)}WWW`),
    `${'W'.repeat(18)}BW`,
    'W'.repeat(20),
  ];
  expect(runTaskSync(extractSubject(createPicture(...rows), true))?.width).toBe(18);
});

import { decode } from 'fast-png';
import { expect, isTablet, tapButton } from './test';

/** Opens the preview of the active function. A tablet already shows it beside the code. */
export async function openPreview(page) {
  if (!isTablet(page)) await tapButton(page, 'Preview');
  await expect(getSceneView(page)).toBeVisible();
}

export function getSceneView(page) {
  return page.getByRole('img', { name: '3D view' });
}

/** Returns the middle of the 3D view, where the build is and no control floats. */
export async function captureSceneCenter(page) {
  const { x, y, width, height } = await getSceneView(page).boundingBox();
  return page.screenshot({
    clip: { x: x + width / 2 - 100, y: y + height / 2 - 70, width: 200, height: 110 },
  });
}

/** Returns the share of a PNG's pixels for which `isMatch(red, green, blue)` holds. */
export function getPixelShare(pngBytes, isMatch) {
  const { data, channels, width, height } = decode(pngBytes);
  let matchCount = 0;
  for (let index = 0; index < data.length; index += channels) {
    if (isMatch(data[index], data[index + 1], data[index + 2])) matchCount++;
  }
  return matchCount / (width * height);
}

/** Moves each finger horizontally through the middle of the 3D view, between two offsets from its centre. */
export async function dragFingers(page, offsetRanges) {
  const { x, y, width, height } = await getSceneView(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const fraction of [0, 0.2, 0.4, 0.6, 0.8, 1]) {
    const touchPoints = offsetRanges.map(([start, end], id) => ({
      id,
      x: x + width / 2 + start + (end - start) * fraction,
      y: y + height / 2,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: fraction === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function waitForFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

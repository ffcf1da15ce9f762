import { waitForFrames } from './preview';

/** Drags one finger from the center of `source` to the center of `target`. `onHold` runs before it moves. */
export async function dragFinger(source, target, onHold = async () => {}) {
  const [start, end] = [await getCenter(source), await getCenter(target)];
  const session = await source.page().context().newCDPSession(source.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await onHold();
  for (const fraction of [0.01, 0.25, 0.5, 0.75, 1]) {
    const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  // Without this pause Chromium sees a fling, and suppresses the next tap.
  await waitForFrames(source.page(), 10);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getCenter(locator) {
  // This also waits for the end of any animation.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

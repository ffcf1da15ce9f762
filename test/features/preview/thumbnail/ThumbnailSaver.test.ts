import { IDLE_DELAY_MS, ThumbnailSaver } from '../../../../src/features/preview/thumbnail/ThumbnailSaver';

function* renderByte(value: number) {
  yield;
  return Uint8Array.of(value);
}

function scheduleBytes(...values: number[]) {
  const savePng = jest.fn(async () => {});
  const saver = new ThumbnailSaver(savePng);
  for (const value of values) saver.schedule(() => renderByte(value));
  return { saver, savePng };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves only the last picture after the idle delay', async () => {
  const { savePng } = scheduleBytes(1, 2);
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);
  expect(savePng.mock.calls).toEqual([[Uint8Array.of(2)]]);
});

it('saves a picture once over repeated flushes', async () => {
  const { saver, savePng } = scheduleBytes(1);
  await saver.flush();
  await saver.flush();
  expect(savePng).toHaveBeenCalledTimes(1);
});

it('does not propagate a failed save', async () => {
  const { saver, savePng } = scheduleBytes(1);
  savePng.mockRejectedValue(new Error('The disk is full'));
  await expect(saver.flush()).resolves.toBeUndefined();
});

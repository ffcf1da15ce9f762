import { throttleProgress } from '../../src/ui/throttleProgress';

jest.useFakeTimers();

it('passes on one report in each 200 ms', () => {
  const onProgress = jest.fn();
  const reportProgress = throttleProgress(onProgress);
  for (const progress of [0.1, 0.2, 0.3, 0.4, 0.5]) {
    jest.advanceTimersByTime(100);
    reportProgress(progress);
  }
  expect(onProgress.mock.calls).toEqual([[0.2], [0.4]]);
});

import { act, renderHook } from '@testing-library/react-native';
import { useIsSlow } from '../../src/ui/useIsSlow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderRunningTask(elapsedMs) {
  const hook = await renderHook(useIsSlow, { initialProps: true });
  await act(() => jest.advanceTimersByTime(elapsedMs));
  return hook;
}

it('is false for a quick task', async () => {
  expect((await renderRunningTask(299)).result.current).toBe(false);
});

it('is true after 300 ms', async () => {
  expect((await renderRunningTask(300)).result.current).toBe(true);
});

it('is false at the start of the next task', async () => {
  const { result, rerender } = await renderRunningTask(300);
  await rerender(false);
  await rerender(true);
  expect(result.current).toBe(false);
});

import { act, render } from '@testing-library/react-native';
import { MemoryRecorder } from '../../../dev/standIns/MemoryRecorder';
import { FailureBoundary } from '../../../src/app/FailureBoundary';
import { TelemetryListener } from '../../../src/features/telemetry';
import { ServicesContext } from '../../../src/services/Services';
import { createAppStore, StoreProvider } from '../../../src/store';

jest.mock('../../../src/app/FailureScreen', () => ({ FailureScreen: () => null }));

async function renderListener(usageConsent, screen = null) {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  const recorder = new MemoryRecorder();
  const store = createAppStore().setValue('usageConsent', usageConsent);
  await render(
    <ServicesContext value={{ recorder }}>
      <StoreProvider store={store}>
        <TelemetryListener />
        <FailureBoundary>{screen}</FailureBoundary>
      </StoreProvider>
    </ServicesContext>,
  );
  return { recorder, store, defaultHandler };
}

function reportUncaughtError() {
  return ErrorUtils.getGlobalHandler()(new RangeError('index is -1'), true);
}

function BrokenScreen() {
  throw new TypeError('project is undefined');
}

it('records an uncaught error after consent', async () => {
  const { recorder } = await renderListener('granted');
  await reportUncaughtError();
  expect(recorder.events).toMatchObject([{ source: 'uncaught', errorName: 'RangeError' }]);
});

it('passes an uncaught error on to the default handler', async () => {
  const { defaultHandler } = await renderListener('granted');
  await reportUncaughtError();
  expect(defaultHandler).toHaveBeenCalledWith(expect.any(RangeError), true);
});

it('records a screen that fails in the first render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { recorder } = await renderListener('granted', <BrokenScreen />);
  expect(recorder.events).toMatchObject([{ source: 'render', errorName: 'TypeError' }]);
});

it('records nothing before the user has been asked', async () => {
  const { recorder } = await renderListener('unasked');
  await reportUncaughtError();
  expect(recorder.events).toEqual([]);
});

it('discards recorded events when the user opts out', async () => {
  const { recorder, store } = await renderListener('granted');
  await reportUncaughtError();
  await act(() => store.setValue('usageConsent', 'denied'));
  expect(recorder.events).toEqual([]);
});

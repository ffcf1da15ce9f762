import { eventsEndpoint } from '../../../src/core/api/eventsEndpoint';
import { HttpBackend } from '../../../src/services/backend/HttpBackend';

function captureError(fetchImplementation) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  return new HttpBackend('https://backend.invalid').postJson(eventsEndpoint, {}).catch((error) => error);
}

it('treats a Wi-Fi sign-in page as a retryable failure', async () => {
  const error = await captureError(async () => new Response('<h1>Sign in</h1>'));
  expect(error.isRetryable).toBe(true);
});

it('aborts a request after 20 seconds', async () => {
  jest.useFakeTimers();
  const error = captureError(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await jest.advanceTimersByTimeAsync(20_000);
  expect((await error).isRetryable).toBe(true);
});

import { useEffect, useLayoutEffect } from 'react';
import { createErrorEvent } from '../../core/api/createErrorEvent';
import type { Recorder } from '../../services/recorder/Recorder';
import { useServices } from '../../services/Services';
import { usePreference } from '../../store';

/** Applies the `usageConsent` preference to the recorder, and records uncaught errors. */
export function TelemetryListener(): null {
  const { recorder } = useServices();
  const [usageConsent] = usePreference('usageConsent');

  // A layout effect runs before an error boundary reports a failure of the first render.
  useLayoutEffect(() => {
    void recorder.setEnabled(usageConsent === 'granted');
  }, [recorder, usageConsent]);
  useEffect(() => captureUncaughtErrors(recorder), [recorder]);
  return null;
}

function captureUncaughtErrors(recorder: Recorder): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // The default handler ends the process after a fatal error, so the event is stored first.
    await recorder.recordEvent(createErrorEvent(error, 'uncaught'));
    previousHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

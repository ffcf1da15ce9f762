export { TelemetryListener } from './TelemetryListener';
export { useRecordError } from './useRecordError';
export { useRecordEvent } from './useRecordEvent';

import { randomUUID } from 'node:crypto';

export const APP_INFO = { platform: 'ios', appVersion: '1.0.0' };

export function createEvent(event = { name: 'paywall_shown' }) {
  return { id: randomUUID(), occurredAt: Date.now(), event };
}

export function createEventBatch(events = [createEvent()]) {
  return { ...APP_INFO, deviceId: randomUUID(), events };
}

export function createSupportRequest(overrides = {}) {
  return {
    ...APP_INFO,
    requestId: randomUUID(),
    email: 'parent@home.invalid',
    message: 'My pack is gone.',
    ...overrides,
  };
}

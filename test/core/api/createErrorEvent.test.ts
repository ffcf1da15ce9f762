import { createErrorEvent } from '../../../src/core/api/createErrorEvent';

function createError(message, frames) {
  return Object.assign(new TypeError(message), { stack: [`TypeError: ${message}`, ...frames].join('\n') });
}

it('keeps only the class name and the bundle positions', () => {
  const error = createError('Cannot read castle.mcfunction', [
    '    at parseLine (address at /var/app/main.jsbundle:1:4821)',
    '    at map (native)',
  ]);
  expect(createErrorEvent(error, 'render')).toEqual({
    name: 'error_captured',
    source: 'render',
    errorName: 'TypeError',
    stackFrames: ['1:4821'],
  });
});

it('takes no position from the message', () => {
  expect(createErrorEvent(createError('say meet at 10:30:15', []), 'handled').stackFrames).toEqual([]);
});

it('keeps at most 12 frames', () => {
  const error = createError('Too deep', Array(50).fill('    at run (main.jsbundle:1:2)'));
  expect(createErrorEvent(error, 'handled').stackFrames).toHaveLength(12);
});

it('replaces a name that holds free text', () => {
  expect(createErrorEvent(Object.assign(new Error(), { name: 'My pack' }), 'handled').errorName).toBe(
    'Error',
  );
});

it('does not quote a thrown string', () => {
  expect(createErrorEvent('castle', 'uncaught').errorName).toBe('NonError');
});

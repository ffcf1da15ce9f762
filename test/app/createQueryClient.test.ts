import { MutationObserver } from '@tanstack/react-query';
import { MemoryRecorder } from '../../dev/standIns/MemoryRecorder';
import { createQueryClient } from '../../src/app/createQueryClient';

it('records the error of a failed mutation', async () => {
  const recorder = new MemoryRecorder();
  await recorder.setEnabled(true);
  const mutationFn = () => Promise.reject(new RangeError('The disk is full'));
  await Promise.allSettled([new MutationObserver(createQueryClient(recorder), { mutationFn }).mutate()]);
  expect(recorder.events).toMatchObject([{ source: 'handled', errorName: 'RangeError' }]);
});

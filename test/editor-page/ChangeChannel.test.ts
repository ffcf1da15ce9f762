import { ChangeSet } from '@codemirror/state';
import * as fc from 'fast-check';
import { ChangeChannel } from '../../src/editor-page/ChangeChannel';
import { applyTextChanges } from '../../src/editor-page/textChanges';

const OTHER_END = { app: 'page', page: 'app' };

/** Each step receives some of the waiting messages at one end, then edits there. Returns the final texts. */
function runSteps(initialText, steps) {
  const channels = { app: new ChangeChannel('app'), page: new ChangeChannel('page') };
  const texts = { app: initialText, page: initialText };
  const queues = { app: [], page: [] };

  function receiveMessages(end, messageCount) {
    for (const message of queues[end].splice(0, messageCount)) {
      texts[end] = applyTextChanges(texts[end], channels[end].receiveMessage(message));
    }
  }

  for (const { end, offset, insert, deleteCount = 0, receiveCount = 0 } of steps) {
    receiveMessages(end, receiveCount);
    const { length } = texts[end];
    const from = Math.min(offset, length);
    const changes = ChangeSet.of({ from, to: Math.min(from + deleteCount, length), insert }, length);
    texts[end] = applyTextChanges(texts[end], changes);
    queues[OTHER_END[end]].push(channels[end].createMessage(changes));
  }
  receiveMessages('app', Infinity);
  receiveMessages('page', Infinity);
  return texts;
}

it('keeps both of two changes that cross in transit', () => {
  const steps = [
    { end: 'page', offset: 6, insert: '!' },
    { end: 'app', offset: 0, insert: '# ' },
  ];
  expect(runSteps('say hi', steps)).toEqual({ app: '# say hi!', page: '# say hi!' });
});

it('ends with equal texts for any order of edits and deliveries', () => {
  const step = fc.record({
    end: fc.constantFrom('app', 'page'),
    offset: fc.nat(12),
    deleteCount: fc.nat(5),
    insert: fc.string({ maxLength: 3 }),
    receiveCount: fc.nat(2),
  });
  const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
    const texts = runSteps('say hello', steps);
    expect(texts.app).toBe(texts.page);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

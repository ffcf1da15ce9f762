import { listLabs, listLabSummaries } from '../../../src/features/learn/content/labCatalog';

test('the summaries give the order and the step counts of the Labs', () => {
  expect(listLabSummaries('lab').map(({ id, stepCount }) => [id, stepCount])).toEqual(
    listLabs('lab').map(({ id, steps }) => [id, steps.length]),
  );
});

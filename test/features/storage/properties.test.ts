import * as fc from 'fast-check';
import { getPropertyOptions } from '../../support/getPropertyOptions';
import { StorageModel } from './StorageModel';

// Only the sequence decides when a save happens.
jest.useFakeTimers();

const anyName = fc.constantFrom('main', 'Main', 'tower', 'tower/roof');
const anyText = fc.constantFrom('', 'say one', 'say §a二\n');
const anyFault = fc.constantFrom('interruptAfter', 'fillDiskAfter');

/** A method of StorageModel with its arguments. */
const anyOperation = fc.oneof(
  fc.tuple(fc.constantFrom('editFunction', 'editDuringSave'), anyName, anyText),
  fc.tuple(fc.constant('renameFunction'), anyName, anyName),
  fc.tuple(fc.constant('deleteFunction'), anyName),
  fc.tuple(fc.constant('undoChange'), fc.nat(1)),
  fc.tuple(fc.constant('saveWithFault'), anyFault, fc.nat(12)),
  fc.tuple(fc.constantFrom('saveProject', 'relaunchApp')),
);

it('does not restore a deleted file from a save that failed after its commit', async () => {
  const model = await StorageModel.create();
  model.editFunction('tower', 'say one');
  await model.saveWithFault('interruptAfter', 4);
  model.deleteFunction('tower');
  await model.saveProject();
  await model.relaunchApp();
  expect(await model.readFunctions()).toEqual({ main: 'say old' });
});

it('agrees with a model of the files through any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.array(anyOperation, { maxLength: 40, size: 'max' }),
    async (operations) => {
      const model = await StorageModel.create();
      for (const [method, ...parameters] of operations) {
        await model[method](...parameters);
        expect(await model.readFunctions()).toEqual(model.functions);
      }
      await model.saveProject();
      await model.relaunchApp();
    },
  );
  await fc.assert(property, getPropertyOptions(50));
});

import { createPackFiles } from '../../../src/core/pack/createPackFiles';
import { findManifest } from '../../../src/core/pack/manifest';
import { createUuid } from './packFixtures';

const files = createPackFiles({ name: 'Castle', description: '', createUuid });

it('starts at version 1.0.0 for engine 1.21.0', () => {
  expect(findManifest(files)).toMatchObject({ version: [1, 0, 0], minEngineVersion: [1, 21, 0] });
});

it('uses the name when the description is empty', () => {
  expect(findManifest(files)?.description).toBe('Castle');
});

it('has an empty main function', () => {
  expect(files.get('functions/main.mcfunction')).toHaveLength(0);
});

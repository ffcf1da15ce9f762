import { suggestBuildName } from '../../../../src/core/builders';
import { createPackReader } from '../../editing/createPackReader';

it.each([
  ['an empty pack', {}, 'castle/house'],
  ['a function of that name', { 'functions/castle/house.mcfunction': '' }, 'castle/house_2'],
  ['a function of that name in capitals', { 'functions/castle/House.mcfunction': '' }, 'castle/house_2'],
  ['a directory of that name', { 'functions/castle/house/roof.mcfunction': '' }, 'castle/house_2'],
  [
    'an appended build',
    { 'functions/a.mcfunction': '# region castle/house\n# endregion castle/house' },
    'castle/house_2',
  ],
  ['the namespace directory in capitals', { 'functions/Castle/gate.mcfunction': '' }, 'castle_house'],
])('suggests an available name given %s', (_, textByPath, expectedName) => {
  expect(suggestBuildName(createPackReader(textByPath), 'castle', 'house')).toBe(expectedName);
});

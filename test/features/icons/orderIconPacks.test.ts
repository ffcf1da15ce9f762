import { orderIconPacks } from '../../../src/features/icons/picker/orderIconPacks';

const orderedIds = orderIconPacks('ocean', ['starter', 'ocean', 'arcade']).map(({ id }) => id);

it('starts with the current icon pack', () => {
  expect(orderedIds[0]).toBe('ocean');
});

it('puts owned icon packs before locked ones', () => {
  expect(orderedIds.slice(1, 4)).toEqual(['starter', 'arcade', 'tools']);
});

it('lists each icon pack once', () => {
  expect(orderedIds).toHaveLength(26);
});

import type { FilterGroupNode } from '../../language/syntaxTree';
import { createStackPredicate } from '../entities/itemStacks';
import { listItems, sumCounts } from '../entities/inventory';
import { findFilterNumber, findFilterValue, type EntityPredicate } from './filterValues';
import { isInRange } from './isInRange';

/** Creates the test of one pair of braces in `hasitem`. */
export function createItemPredicate({ filters }: FilterGroupNode): EntityPredicate {
  const itemName = findFilterValue(filters, 'item', 'string')?.value;
  const isMatchingStack = createStackPredicate(itemName, findFilterNumber(filters, 'data'));
  const slotType = findFilterValue(filters, 'location', 'keyword')?.value;
  const slotRange = findFilterValue(filters, 'slot', 'range');
  const quantityRange = findFilterValue(filters, 'quantity', 'range');

  return (entity) => {
    const items = listItems(entity, slotType).filter(
      (item) => isMatchingStack(item) && (slotRange === undefined || isInRange(item.slotIndex, slotRange)),
    );
    return quantityRange === undefined ? items.length > 0 : isInRange(sumCounts(items), quantityRange);
  };
}

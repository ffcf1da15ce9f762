import { z } from 'zod';
import { getMaxStackSize, hasIdentifier } from '../../catalog';

export const CHEST_COLUMN_COUNT = 9;
export const CHEST_SLOT_COUNT = 27;

const MAX_DATA_VALUE = 32_767;

const stackSchema = z
  .strictObject({
    id: z.string().refine((id) => hasIdentifier('item', id), 'id must be an item identifier'),
    dataValue: z.int().min(0).max(MAX_DATA_VALUE),
    count: z.int().min(1),
  })
  .refine(({ id, count }) => count <= getMaxStackSize(id), {
    path: ['count'],
    error: "count must not exceed the item's maximum stack size",
  });

export const chestSchema = z.strictObject({
  slots: z.array(stackSchema.nullable()).length(CHEST_SLOT_COUNT),
});

export type ChestStack = z.infer<typeof stackSchema>;
export type ChestParameters = z.infer<typeof chestSchema>;

/** Row by row from the top left, as the game numbers them. An empty slot is null. */
export type ChestSlots = ChestParameters['slots'];

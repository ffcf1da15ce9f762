/** Slot types, with the highest slot index where it is known. */
export const EQUIPMENT_SLOTS: ReadonlyMap<string, { maxIndex?: number; since?: string }> = new Map([
  ['slot.weapon.mainhand', {}],
  ['slot.weapon.offhand', {}],
  ['slot.armor.head', {}],
  ['slot.armor.chest', {}],
  ['slot.armor.legs', {}],
  ['slot.armor.feet', {}],
  ['slot.armor.body', { since: '1.21.20' }],
  ['slot.hotbar', { maxIndex: 8 }],
  ['slot.inventory', { maxIndex: 26 }],
  ['slot.enderchest', { maxIndex: 26 }],
  ['slot.saddle', {}],
  ['slot.armor', {}],
  ['slot.chest', {}],
  ['slot.equippable', {}],
]);

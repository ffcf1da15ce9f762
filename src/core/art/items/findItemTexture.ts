import { createLazyValue } from '../../lazy/createLazyValue';
import type { ItemVariant } from '../../catalog/items';
import { getItemName } from '../../catalog/itemVariants';
import { shadeColor, TRANSPARENT } from '../color';
import { paintSprite } from '../patterns/paintSprite';
import { addOverlay, getTexture, type Pattern } from '../patterns/pattern';
import type { Texture } from '../texture';
import { deriveItemIcon } from './deriveItemIcon';
import { createEquipmentIcons, createTieredIcons } from './equipmentIcons';
import { createFoodIcons } from './foodIcons';
import type { ItemIcon } from './ItemIcon';
import { createMaterialIcons } from './materialIcons';
import { createSpawnEggIcons } from './spawnEggIcons';

const OUTLINE_SHADE = -0.66;
const EDGE_SHADE = 0.1;

const getIconsByName = createLazyValue(() => {
  const tables = [
    createTieredIcons(),
    createEquipmentIcons(),
    createFoodIcons(),
    createMaterialIcons(),
    createSpawnEggIcons(),
  ];
  return new Map(tables.flatMap((table) => Object.entries(table)));
});

/** Returns an item's flat icon. It is undefined for an item that is drawn as its block, and for an unknown one. */
export function findItemTexture(item: ItemVariant): Texture | undefined {
  const icon = findIcon(item) ?? findIcon({ id: item.id, dataValue: 0 });
  return icon && getTexture(addOutline(paintIcon(icon)));
}

function findIcon(item: ItemVariant): ItemIcon | undefined {
  const name = getItemName(item);
  return getIconsByName().get(name) ?? deriveItemIcon(name);
}

function paintIcon({ sprite, palette, emblem }: ItemIcon): Pattern {
  const base = paintSprite(sprite, palette);
  return emblem === undefined ? base : addOverlay(base, paintSprite(emblem, palette));
}

/** Surrounds the shape with a dark shade of its own colors, and lights its edges from the top left. */
function addOutline(shape: Pattern): Pattern {
  return (x, y) => {
    const color = shape(x, y);
    const neighbors = [shape(x, y - 1), shape(x - 1, y), shape(x + 1, y), shape(x, y + 1)];
    if (color === TRANSPARENT) {
      const adjacentColor = neighbors.find((neighbor) => neighbor !== TRANSPARENT);
      return adjacentColor === undefined ? TRANSPARENT : shadeColor(adjacentColor, OUTLINE_SHADE);
    }
    const [top = 0, left = 0, right = 0, bottom = 0] = neighbors.map((neighbor) =>
      Number(neighbor === TRANSPARENT),
    );
    return shadeColor(color, EDGE_SHADE * (top + left - right - bottom));
  };
}

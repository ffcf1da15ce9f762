import { getIdentifierVersion, listIdentifiers, type GameVersion, type ItemVariant } from '../../catalog';
import { createLazyValue } from '../../lazy/createLazyValue';
import { findItemVariants, getItemName } from '../../catalog/itemVariants';
import { searchNames } from '../../language/completion/searchNames';
import { capitalizeText } from '../../text/capitalizeText';
import { getItemGroup, type ItemCategory, type ItemGroup } from './itemCategories';

export interface ItemChoice extends ItemVariant, ItemGroup {
  /** Unique among the choices. */
  readonly name: string;
  /** Undefined for an item of 1.21.0. Those come first in their family. */
  readonly minEngineVersion: GameVersion | undefined;
}

const getChoicesByName = createLazyValue(() => {
  const choices = listIdentifiers('item').flatMap(createChoices);
  choices.sort(
    (first, second) =>
      first.sortIndex - second.sortIndex ||
      Number(!second.minEngineVersion) - Number(!first.minEngineVersion),
  );
  return new Map(choices.map((choice) => [choice.name, choice]));
});

/** Lists the items that match `query`, best first. Spaces in `query` stand for underscores. */
export function searchItems(query: string, category?: ItemCategory): ItemChoice[] {
  const choicesByName = getChoicesByName();
  const names = [...choicesByName.values()]
    .filter((choice) => category === undefined || choice.category === category)
    .map(({ name }) => name);
  const normalizedQuery = query.trim().toLowerCase().replace(/\s+/g, '_');
  return searchNames(names, normalizedQuery).map(({ name }) => choicesByName.get(name)!);
}

/** Spells an identifier as words, such as `Healing splash potion`. Like commands, it is English in every locale. */
export function formatItemName(item: ItemVariant): string {
  return capitalizeText(getItemName(item).replaceAll('_', ' '));
}

function createChoices(id: string): ItemChoice[] {
  const group = getItemGroup(id);
  const minEngineVersion = getIdentifierVersion('item', id);
  const dataValues = [...(findItemVariants(id)?.keys() ?? [0])];
  return dataValues.map((dataValue) => ({
    id,
    dataValue,
    name: getItemName({ id, dataValue }),
    minEngineVersion,
    ...group,
  }));
}

import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { TICKS_PER_SECOND } from '../../../core/catalog/gameLimits';
import {
  countBlocksById,
  formatChatMessage,
  listItems,
  type Effect,
  type Entity,
  type ItemStack,
  type SimulationResult,
} from '../../../core/simulator';
import { stripFormatting } from '../../../core/text';
import type { ItemVariant } from '../../../core/catalog';
import { getItemName } from '../../../core/catalog/itemVariants';
import { formatIdentifier, formatPosition, getEntityName } from './displayNames';

export type InspectorRow =
  | { readonly kind: 'heading'; readonly title: string; readonly detail?: string }
  | { readonly kind: 'property'; readonly label: string; readonly value: string; readonly item?: ItemVariant }
  | { readonly kind: 'message'; readonly text: string; readonly caption: string };

export function listEntityRows(result: SimulationResult, i18n: I18n): InspectorRow[] {
  return result.entities.flatMap((entity) => [
    createHeading(getEntityName(entity), entity.type),
    ...listEntityProperties(entity, i18n),
    ...[...entity.effects].map(([id, effect]) => createEffectRow(id, effect, result.tick)),
    ...listItems(entity).map(createItemRow),
  ]);
}

export function listScoreRows({ objectives }: SimulationResult): InspectorRow[] {
  return [...objectives.values()].flatMap(({ name, displayName, scores }) => [
    createHeading(displayName, name === displayName ? undefined : name),
    ...scores.map(({ holderName, value }) => createProperty(stripFormatting(holderName), value)),
  ]);
}

export function listChatRows({ chat }: SimulationResult, i18n: I18n): InspectorRow[] {
  return chat.map((message) => {
    const { tick } = message;
    const names = message.recipientNames.join(', ');
    return {
      kind: 'message',
      text: formatChatMessage(message),
      caption: i18n._(msg`Tick ${tick}, to ${names}`),
    };
  });
}

export function listWorldRows(result: SimulationResult, i18n: I18n): InspectorRow[] {
  const blockRows = [...countBlocksById(result.world)]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([id, count]) => createItemRow({ id, count }));
  return [
    createHeading(i18n._(msg`Settings`)),
    createProperty(i18n._(msg`Time`), result.timeOfDay),
    createProperty(i18n._(msg`Weather`), result.weather),
    createProperty(i18n._(msg`Difficulty`), result.difficulty),
    ...[...result.gameRules].map(([name, value]) => createProperty(name, value)),
    ...(blockRows.length > 0 ? [createHeading(i18n._(msg`Blocks`)), ...blockRows] : []),
    ...result.containers.flatMap(({ position, slots }) => [
      createHeading(formatIdentifier(result.world.getBlock(position).id), formatPosition(position)),
      ...[...slots.values()].map(createItemRow),
    ]),
  ];
}

function listEntityProperties(
  { position, gameMode, level, deathCount, tags }: Entity,
  i18n: I18n,
): InspectorRow[] {
  const rows = [createProperty(i18n._(msg`Position`), formatPosition(position))];
  if (gameMode !== undefined) rows.push(createProperty(i18n._(msg`Game mode`), gameMode));
  if (level > 0) rows.push(createProperty(i18n._(msg`Level`), level));
  if (deathCount > 0) rows.push(createProperty(i18n._(msg`Deaths`), deathCount));
  if (tags.size > 0) rows.push(createProperty(i18n._(msg`Tags`), [...tags].join(', ')));
  return rows;
}

/** Shows the level and the remaining time, as the game does: `Speed 2`, `1:30`. */
function createEffectRow(id: string, { amplifier, endTick }: Effect, tick: number): InspectorRow {
  const seconds = Math.ceil((endTick - tick) / TICKS_PER_SECOND);
  const remainingTime = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return createProperty(
    `${formatIdentifier(id)} ${amplifier + 1}`,
    Number.isFinite(seconds) ? remainingTime : '∞',
  );
}

function createItemRow({
  id,
  data = 0,
  count,
}: Pick<ItemStack, 'id' | 'count'> & Partial<ItemStack>): InspectorRow {
  const item = { id, dataValue: data };
  return { kind: 'property', label: formatIdentifier(getItemName(item)), value: `×${count}`, item };
}

function createHeading(formattedTitle: string, detail?: string): InspectorRow {
  return { kind: 'heading', title: stripFormatting(formattedTitle), detail };
}

function createProperty(label: string, value: string | number | boolean): InspectorRow {
  return { kind: 'property', label, value: String(value) };
}

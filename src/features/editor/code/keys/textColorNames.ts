import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { TEXT_COLORS } from '../../../../core/text';

type TextColorId = (typeof TEXT_COLORS)[number]['id'];

export const TEXT_COLOR_NAMES: Readonly<Record<TextColorId, MessageDescriptor>> = {
  black: msg`Black`,
  dark_blue: msg`Dark blue`,
  dark_green: msg`Dark green`,
  dark_aqua: msg`Dark aqua`,
  dark_red: msg`Dark red`,
  dark_purple: msg`Dark purple`,
  gold: msg`Gold`,
  gray: msg`Grey`,
  dark_gray: msg`Dark grey`,
  blue: msg`Blue`,
  green: msg`Green`,
  aqua: msg`Aqua`,
  red: msg`Red`,
  light_purple: msg`Light purple`,
  yellow: msg`Yellow`,
  white: msg`White`,
  minecoin_gold: msg`Minecoin gold`,
  material_quartz: msg`Quartz`,
  material_iron: msg`Iron`,
  material_netherite: msg`Netherite`,
  material_redstone: msg`Redstone`,
  material_copper: msg`Copper`,
  material_gold: msg`Gold ingot`,
  material_emerald: msg`Emerald`,
  material_diamond: msg`Diamond`,
  material_lapis: msg`Lapis lazuli`,
  material_amethyst: msg`Amethyst`,
  material_resin: msg`Resin`,
};

export const FORMATTING_PREFIX = '§';

export interface TextColor {
  /** The character after §. */
  readonly code: string;
  /** The game's identifier. */
  readonly id: string;
  readonly hex: string;
}

/** Bedrock uses §m and §n for colours; it has no strikethrough or underline. */
export const TEXT_COLORS = [
  { code: '0', id: 'black', hex: '#000000' },
  { code: '1', id: 'dark_blue', hex: '#0000AA' },
  { code: '2', id: 'dark_green', hex: '#00AA00' },
  { code: '3', id: 'dark_aqua', hex: '#00AAAA' },
  { code: '4', id: 'dark_red', hex: '#AA0000' },
  { code: '5', id: 'dark_purple', hex: '#AA00AA' },
  { code: '6', id: 'gold', hex: '#FFAA00' },
  { code: '7', id: 'gray', hex: '#AAAAAA' },
  { code: '8', id: 'dark_gray', hex: '#555555' },
  { code: '9', id: 'blue', hex: '#5555FF' },
  { code: 'a', id: 'green', hex: '#55FF55' },
  { code: 'b', id: 'aqua', hex: '#55FFFF' },
  { code: 'c', id: 'red', hex: '#FF5555' },
  { code: 'd', id: 'light_purple', hex: '#FF55FF' },
  { code: 'e', id: 'yellow', hex: '#FFFF55' },
  { code: 'f', id: 'white', hex: '#FFFFFF' },
  { code: 'g', id: 'minecoin_gold', hex: '#DDD605' },
  { code: 'h', id: 'material_quartz', hex: '#E3D4D1' },
  { code: 'i', id: 'material_iron', hex: '#CECACA' },
  { code: 'j', id: 'material_netherite', hex: '#443A3B' },
  { code: 'm', id: 'material_redstone', hex: '#971607' },
  { code: 'n', id: 'material_copper', hex: '#B4684D' },
  { code: 'p', id: 'material_gold', hex: '#DEB12D' },
  { code: 'q', id: 'material_emerald', hex: '#47A036' },
  { code: 's', id: 'material_diamond', hex: '#2CBAA8' },
  { code: 't', id: 'material_lapis', hex: '#21497B' },
  { code: 'u', id: 'material_amethyst', hex: '#9A5CC6' },
  { code: 'v', id: 'material_resin', hex: '#EB7114' },
] as const satisfies readonly TextColor[];

export const STYLE_CODES = { obfuscated: 'k', bold: 'l', italic: 'o', reset: 'r' } as const;

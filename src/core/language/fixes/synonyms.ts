// Each table gives the game's word for one that players type, where spelling does not connect the two.

export const COMMAND_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['spawn', 'summon'],
  ['print', 'say'],
  ['echo', 'say'],
  ['gm', 'gamemode'],
  ['call', 'function'],
  ['whisper', 'tell'],
]);

export const KEYWORD_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['yes', 'true'],
  ['on', 'true'],
  ['1', 'true'],
  ['no', 'false'],
  ['off', 'false'],
  ['0', 'false'],
  ['sun', 'clear'],
  ['sunny', 'clear'],
  ['storm', 'thunder'],
  ['true', 'enabled'],
  ['false', 'disabled'],
  ['+', '+='],
  ['-', '-='],
  ['*', '*='],
  ['/', '/='],
  ['%', '%='],
  ['==', '='],
  ['=>', '>='],
  ['=<', '<='],
  ['morning', 'day'],
  ['evening', 'sunset'],
  ['create', 'add'],
  ['delete', 'remove'],
  ['subtract', 'remove'],
  ['slot.armor.helmet', 'slot.armor.head'],
  ['slot.armor.chestplate', 'slot.armor.chest'],
  ['slot.armor.leggings', 'slot.armor.legs'],
  ['slot.armor.boots', 'slot.armor.feet'],
  ['end', 'the_end'],
  ['the_nether', 'nether'],
]);

export const SELECTOR_KEY_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['radius', 'r'],
  ['range', 'r'],
  ['count', 'c'],
  ['mode', 'm'],
]);

export const IDENTIFIER_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['steak', 'cooked_beef'],
  ['raw_beef', 'beef'],
  ['raw_chicken', 'chicken'],
  ['eye_of_ender', 'ender_eye'],
  ['book_and_quill', 'writable_book'],
  ['bottle_o_enchanting', 'experience_bottle'],
  ['redstone_dust', 'redstone'],
  ['hay_bale', 'hay_block'],
  ['dog', 'wolf'],
  ['snowman', 'snow_golem'],
  ['swiftness', 'speed'],
  ['healing', 'instant_health'],
  ['harming', 'instant_damage'],
  ['leaping', 'jump_boost'],
]);

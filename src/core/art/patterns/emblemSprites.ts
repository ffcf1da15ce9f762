export const FURNACE_OPENING = `
  .aaaaaaaa.
  .AAAAAAAA.
  ..........
  ..........
  ..aaaaaa..
  .aaaabaaa.
  aaabaabaaa
  aabbabbbaa
  abbcbbcbba
  abccccccba`;

export const PUMPKIN_FACE = `
  ..a......a..
  .aaa....aaa.
  .AAA....AAA.
  .....aa.....
  a..........a
  aaa.aaaa.aaa
  .aaaaaaaaaa.
  ..AA.AA.AA..`;

export const TNT_LABEL = `
  aaaaaaaaaaaaaaaa
  aabbbabaababbbaa
  aaabaabbabaabaaa
  aaabaababbaabaaa
  aaabaabaabaabaaa
  AAAAAAAAAAAAAAAA`;

export const TOOLS = `
  +aaa...bb.
  aaaA...bB.
  .bB....+a.
  .bB....+aA
  .bB....+a.
  .bB....+aA
  .......+a.`;

export const PROMPT = `
  bbbbbbbbbb
  bbbbbbbbbb
  baabbbbbbb
  bbaabbbbbb
  bbbaabbbbb
  bbaabbbbbb
  baabbbbbbb
  bbbbbaaaab
  bbbbbbbbbb
  bbbbbbbbbb`;

export const NOZZLE = `
  .bbbb.
  baaaab
  baAAab
  baAAab
  baaaab
  .bbbb.`;

export const EYES = `
  aa..aa
  aa..aa
  ......
  .AAAA.
  ......`;

export const MUSIC_NOTE = `
  ..aaaaaa
  ..aaaaaa
  ..a....a
  ..a....a
  ..a....a
  aaa..aaa
  aaa..aaa`;

export const GEM = `
  ...++...
  ..++aa..
  .++aaaa.
  ++aaaaaA
  aaaaaaAA
  .aaaaAA.
  ..aaAA..
  ...AA...`;

export const QUESTION_MARK = `
  .aaaa.
  aa..aa
  ....aa
  ...aa.
  ..aa..
  ..aa..
  ......
  ..aa..
  ..aa..`;

export const NO_ENTRY_SIGN = `
  ..aaaaaa..
  .aa....aa.
  aa....aaaa
  a....aaa.a
  a...aaa..a
  a..aaa...a
  a.aaa....a
  aaaa....aa
  .aa....aa.
  ..aaaaaa..`;

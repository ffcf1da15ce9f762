/** A comment in a generated function. The builders feature translates it. */
export type BuildComment =
  | { readonly code: PlainCommentCode }
  | { readonly code: 'house'; readonly maxGroundLevel: number }
  | { readonly code: 'demolition'; readonly defuseFunction: string };

export type PlainCommentCode =
  | 'clearSite'
  | 'walls'
  | 'windows'
  | 'trim'
  | 'upperFloors'
  | 'stairs'
  | 'roof'
  | 'entrance'
  | 'lights'
  | 'charges'
  | 'fuse'
  | 'detonate'
  | 'defuse'
  | 'chest'
  | 'chestItems'
  | 'image'
  | 'marker'
  | 'loadChunks'
  | 'stages'
  | 'cleanUp';

/** The wood around a chest's slots. Like other artwork, it is the same in both themes. */
export const CHEST_COLORS = { wood: '#A9733A', edge: '#6E4520' } as const;

/** A name that the pack's author chose. A `scoreHolder` is a fake player, such as `#total`. */
export interface PackSymbol {
  readonly kind: SymbolKind;
  readonly name: string;
}

export type SymbolKind = 'function' | 'objective' | 'tag' | 'scoreHolder';

/** A symbol as one line mentions it. The range excludes quotes. */
export interface LineSymbol extends PackSymbol {
  readonly from: number;
  readonly to: number;
  /** True in `scoreboard objectives add` and `tag add`. */
  readonly isDefinition: boolean;
}

export interface SymbolLocation extends LineSymbol {
  readonly path: string;
  /** Starts at 1. */
  readonly line: number;
}

/** Every mention in a pack's functions and tick.json, by kind and symbol key, in file order. */
export type SymbolIndex = Readonly<Record<SymbolKind, ReadonlyMap<string, readonly SymbolLocation[]>>>;

/** A call in another letter case still means the same function. The other names are case-sensitive. */
export function getSymbolKey({ kind, name }: PackSymbol): string {
  return kind === 'function' ? name.toLowerCase() : name;
}

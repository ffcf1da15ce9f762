import { getSymbolKey, type PackSymbol, type SymbolIndex, type SymbolLocation } from './packSymbol';

/** Lists every mention of `symbol`, its definitions included. */
export function findReferences(index: SymbolIndex, symbol: PackSymbol): readonly SymbolLocation[] {
  return index[symbol.kind].get(getSymbolKey(symbol)) ?? [];
}

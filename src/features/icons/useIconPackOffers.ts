import { getIconPackProductId, PRODUCTS, type IconPackId } from '../../core/entitlement/products';
import { useOffers } from '../purchases';

const PRODUCT_IDS = PRODUCTS.filter(({ kind }) => kind === 'iconPack').map(({ id }) => id);

export interface IconPackOffers {
  readonly status: 'loading' | 'offline' | 'ready';
  /** The store's localized price. Undefined until `ready`, and for an icon pack that is not on sale. */
  readonly findPrice: (iconPackId: IconPackId) => string | undefined;
  readonly reloadOffers: () => void;
}

/** One request loads the prices of all icon packs. They outlast a failed reload. */
export function useIconPackOffers(): IconPackOffers {
  const { data: offers, isError, refetch } = useOffers(PRODUCT_IDS);
  const statusWithoutOffers = isError ? 'offline' : 'loading';
  return {
    status: offers ? 'ready' : statusWithoutOffers,
    findPrice: (iconPackId) => offers?.get(getIconPackProductId(iconPackId))?.displayPrice,
    reloadOffers: () => void refetch(),
  };
}

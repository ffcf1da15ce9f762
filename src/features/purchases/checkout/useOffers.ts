import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProductOffer } from '../../../services/billing/Billing';
import { useServices } from '../../../services/Services';

/** Loads the store's localized prices, keyed by product id. A product that is not for sale is absent. */
export function useOffers(productIds: readonly string[]): UseQueryResult<ReadonlyMap<string, ProductOffer>> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers', productIds],
    queryFn: async () => {
      const offers = await billing.loadOffers(productIds);
      return new Map(offers.map((offer) => [offer.productId, offer]));
    },
  });
}

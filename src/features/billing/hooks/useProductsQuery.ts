import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/services/billing/types';
import { useServices } from '@/services/ServicesProvider';

export function useProductsQuery(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  // Dropped when the paywall closes, so that an old price is never offered.
  return useQuery({ queryKey: ['storeProducts'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

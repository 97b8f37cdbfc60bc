import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '../api/client';
import type { Account } from '../api/types';
import { useServices } from '../ServicesProvider';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useServices();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => unwrapResponse(api.GET('/account')) });
}

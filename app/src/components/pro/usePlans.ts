import { getServerConfig } from '@runback/core/api/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/RuntimeContext';
import type { Plan } from '../../services/interfaces/billing';

/** The list is empty when the server cannot verify this store's purchases, so that nobody pays for nothing. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  const { callApi } = useAccount();
  return useQuery({
    queryKey: ['plans'],
    async queryFn() {
      const { stores } = await callApi(getServerConfig, {});
      return stores.includes(billing.store) ? billing.getPlans() : [];
    },
  });
}

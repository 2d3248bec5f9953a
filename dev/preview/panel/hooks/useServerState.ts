import { useQuery } from '@tanstack/react-query';
import { devEndpoints } from '../../../devEndpoints';
import { devApi } from '../devApi';

export function useServerState() {
  return useQuery({
    queryKey: ['server'],
    queryFn: async () => ({
      ...(await devApi.callEndpoint(devEndpoints.getClock, {})),
      ...(await devApi.callEndpoint(devEndpoints.getPaymentMode, {})),
    }),
  });
}

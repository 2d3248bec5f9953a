import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { undoDiscardedDrafts } from '../utils/draftStorage';
import { useStoredDrafts } from './useBillDrafts';

export function useBills() {
  const api = useApi();
  const drafts = useStoredDrafts();
  return useQuery({
    queryKey: queryKeys.bills,
    queryFn: () => api.callEndpoint('getBills'),
    select: (lists) => ({
      ...lists,
      bills: undoDiscardedDrafts(lists.bills, drafts),
    }),
  });
}

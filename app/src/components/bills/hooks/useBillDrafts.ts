import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import {
  DRAFTS_QUERY_KEY,
  readDrafts,
  type BillDraft,
} from '../utils/draftStorage';

export function useBillDrafts(): BillDraft[] {
  const { keyValueStore } = useServices();
  const { data = [] } = useQuery({
    queryKey: DRAFTS_QUERY_KEY,
    queryFn: () => readDrafts(keyValueStore),
    networkMode: 'always',
    // Every write also updates this query.
    staleTime: Infinity,
  });
  return data;
}

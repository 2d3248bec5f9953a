import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../../hooks/useServices';
import {
  createDraftsQuery,
  needsSync,
  type BillDraft,
} from '../utils/draftStorage';

const NO_DRAFTS: BillDraft[] = [];

/** Includes the discarded drafts that the server has yet to undo. */
export function useStoredDrafts(): BillDraft[] {
  const { keyValueStore } = useServices();
  return useQuery(createDraftsQuery(keyValueStore)).data ?? NO_DRAFTS;
}

/** The drafts that the employee sees: pending and refused. */
export function useBillDrafts(): BillDraft[] {
  const drafts = useStoredDrafts();
  return useMemo(() => drafts.filter((draft) => !draft.isDiscarded), [drafts]);
}

export function usePendingDrafts(): BillDraft[] {
  const drafts = useBillDrafts();
  return useMemo(() => drafts.filter(needsSync), [drafts]);
}

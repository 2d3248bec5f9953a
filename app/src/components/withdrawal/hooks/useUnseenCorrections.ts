import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import type { WithdrawalReference } from '../utils/trackedRequest';

const STORAGE_KEY = 'unseenCorrections';
const queryKey = [STORAGE_KEY];

/** A change to a withdrawal after its first outcome. */
export interface Correction extends WithdrawalReference {
  reason: 'returned' | 'corrected' | 'credit';
  amountCents: number;
}

type CorrectionsById = Record<string, Correction | undefined>;

/** Stores each withdrawal's latest correction until its receipt is seen. */
export function useUnseenCorrections() {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();

  async function readCorrections(): Promise<CorrectionsById> {
    return JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}');
  }

  const { data: corrections = {} } = useQuery({
    queryKey,
    queryFn: readCorrections,
    networkMode: 'always',
  });
  const { mutate } = useMutation({
    scope: { id: STORAGE_KEY },
    async mutationFn(changes: CorrectionsById) {
      const json = JSON.stringify({ ...(await readCorrections()), ...changes });
      await keyValueStore.setItem(STORAGE_KEY, json);
      await queryClient.invalidateQueries({ queryKey });
    },
  });

  return {
    corrections,
    /** An undefined value removes that withdrawal's correction. */
    updateCorrections: mutate,
  };
}

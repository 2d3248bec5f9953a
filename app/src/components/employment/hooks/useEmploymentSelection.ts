import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useApi } from '../../../hooks/useApi';
import { useRefetchOnScreenFocus } from '../../../hooks/useRefetchOnScreenFocus';
import { queryKeys } from '../../../services/queryKeys';

export type EmploymentSelection = ReturnType<typeof useEmploymentSelection>;

/** Lists the employments that match the account, and links the selected one. */
export function useEmploymentSelection() {
  const api = useApi();
  const { data: account, refetch: refetchAccount } = useAccount();
  const [pressedId, setPressedId] = useState<string>();

  const matchQuery = useQuery({
    queryKey: queryKeys.matchedEmployments,
    queryFn: account
      ? () =>
          api.callEndpoint('matchEmployments', { body: { cpf: account.cpf } })
      : skipToken,
  });
  useRefetchOnScreenFocus(matchQuery.refetch);

  const linkMutation = useMutation({
    mutationFn: async (employmentId: string) => {
      await api.callEndpoint('linkEmployment', { body: { employmentId } });
      // The navigator opens Home when the account reports another employment.
      await refetchAccount({ throwOnError: true });
    },
    onError: () => void matchQuery.refetch(),
  });

  const employments = matchQuery.data?.employments ?? [];
  const linkedId = account?.employment?.id;
  const selectedEmployment =
    employments.length === 1
      ? employments[0]
      : employments.find(({ id }) => id === (pressedId ?? linkedId));

  return {
    account,
    matchQuery,
    linkMutation,
    employments,
    linkedId,
    selectedId: selectedEmployment?.id,
    selectEmployment: setPressedId,
  };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useSession } from '../../../hooks/useSession';
import { queryKeys } from '../../../services/queryKeys';
import { hasErrorCode, isRefusal } from '../../../services/requestError';

export function useAccountDeletion() {
  const { t } = useTranslation('profile');
  const { api, signOut } = useSession();
  const queryClient = useQueryClient();
  const translateError = useErrorTranslator();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => api.callEndpoint('deleteAccount'),
    onSuccess: () => signOut('accountDeleted'),
    // If only the response was lost, the next request learns that the account is deleted.
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });

  return {
    deleteAccount: () => mutate(),
    resetDeletion: reset,
    isDeleting: isPending,
    needsSmsVerification: hasErrorCode(error, 'SMS_VERIFICATION_REQUIRED'),
    errorMessage:
      error &&
      (isRefusal(error)
        ? translateError(error)
        : t('deletion.unconfirmed', { reason: translateError(error) })),
  };
}

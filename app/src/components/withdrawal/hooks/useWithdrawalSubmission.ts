import { formatMoney } from '@folego/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { useDeviceAuthentication } from '../../../hooks/useDeviceAuthentication';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useServices } from '../../../hooks/useServices';
import type { AppNavigation } from '../../../navigation/routes';
import type { RequestErrorCode } from '../../../services/requestError';
import { queryKeys } from '../../../services/queryKeys';
import { invalidateDependentQueries } from '../utils/invalidateDependentQueries';
import { submitRequest } from '../utils/requestDelivery';
import {
  getRequestAmount,
  getWithdrawalReference,
  type WithdrawalReference,
  type WithdrawalRequest,
} from '../utils/storedRequest';
import { useRequestStore } from './useRequestStore';

const mutationKey = ['submitWithdrawal'];

/** The one path by which a screen moves money: prompt, store, send, and open the receipt. */
export function useWithdrawalSubmission() {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();
  const api = useApi();
  const store = useRequestStore();
  const { generateUuid, haptics } = useServices();
  const authenticateUser = useDeviceAuthentication();
  const translateError = useErrorTranslator();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The form leaves the stack, so going back cannot lead to a second confirmation.
  function openReceipt(params: WithdrawalReference) {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Receipt', params }],
      })
    );
  }

  function reportRefusal(id: string, code: RequestErrorCode) {
    // If the employee has left the screen, the stored request reports the refusal on Home.
    if (navigation.isFocused()) store.removeRequest(id);
    if (code === 'SMS_VERIFICATION_REQUIRED') return;
    haptics.triggerFeedback('error');
    setErrorMessage(translateError(code));
  }

  async function confirmAndSend(
    request: WithdrawalRequest
  ): Promise<RequestErrorCode | null> {
    await store.restoration;
    const earlierRequest = store.getRequest();
    if (earlierRequest?.state === 'unacknowledged') {
      openReceipt(getWithdrawalReference(earlierRequest));
      return null;
    }

    const amount = formatMoney(getRequestAmount(request));
    const { isAuthenticated, failureText } = await authenticateUser(
      t(`prompt.${request.kind}`, { amount })
    );
    setErrorMessage(failureText);
    if (!isAuthenticated) return null;

    const id = generateUuid();
    const outcome = await submitRequest({ api, store }, id, request);
    const refetch = invalidateDependentQueries(queryClient);
    if (outcome.state === 'notSent') {
      reportRefusal(id, outcome.refusalCode);
      // The next confirmation must be of the current figures.
      await refetch;
      return outcome.refusalCode;
    }
    if (outcome.state === 'accepted') {
      queryClient.setQueryData(queryKeys.withdrawal(id), outcome.withdrawal);
      haptics.triggerFeedback('success');
    }
    openReceipt({ kind: request.kind, id });
    return null;
  }

  const { mutateAsync, data: serverRefusalCode } = useMutation({
    mutationKey,
    mutationFn: confirmAndSend,
    networkMode: 'always',
    retry: 0,
    onMutate: () => setErrorMessage(null),
    onError: (error) => setErrorMessage(translateError(error)),
  });

  /** Resolves with the code of a definite refusal, and otherwise with null. Never rejects. */
  async function submitWithdrawal(
    request: WithdrawalRequest
  ): Promise<RequestErrorCode | null> {
    // Read from the cache because a second tap can arrive before the button is redrawn as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return null;
    return mutateAsync(request).catch(() => null);
  }

  const isSubmitting = useIsMutating({ mutationKey }) > 0;
  return { submitWithdrawal, isSubmitting, errorMessage, serverRefusalCode };
}

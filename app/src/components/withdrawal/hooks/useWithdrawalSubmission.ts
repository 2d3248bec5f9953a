import { formatMoney } from '@folego/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  focusManager,
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAuthentication } from '../../../hooks/useDeviceAuthentication';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useServices } from '../../../hooks/useServices';
import type { AppNavigation } from '../../../navigation/routes';
import type { RequestErrorCode } from '../../../services/requestError';
import { invalidateDependentQueries } from '../utils/invalidateDependentQueries';
import {
  getRequestAmount,
  isUnacknowledgedRequest,
  type WithdrawalReference,
  type WithdrawalRequest,
} from '../utils/trackedRequest';
import { useRequestTracker, useTrackedRequests } from './useRequestTracker';
import { useSubmissionKey } from './useSubmissionKey';

/** The one path by which a screen moves money: prompt, store, send, and open the receipt. */
export function useWithdrawalSubmission() {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();
  const tracker = useRequestTracker();
  const requests = useTrackedRequests();
  const { generateUuid, haptics } = useServices();
  const authenticateUser = useDeviceAuthentication();
  const translateError = useErrorTranslator();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const mutationKey = useSubmissionKey();
  const isSubmitting = useIsMutating({ mutationKey }) > 0;
  // While an earlier request may or may not have arrived, a new one could duplicate it.
  const blockingRequest = isSubmitting
    ? undefined
    : requests.find(isUnacknowledgedRequest);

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
    // If the employee has left the screen or the app, Home's banner reports the refusal.
    if (navigation.isFocused() && focusManager.isFocused())
      tracker.markOutcomeSeen(id);
    if (code === 'SMS_VERIFICATION_REQUIRED') return;
    haptics.triggerFeedback('error');
    setErrorMessage(translateError(code));
  }

  async function confirmAndSend(
    request: WithdrawalRequest
  ): Promise<RequestErrorCode | null> {
    const amount = formatMoney(getRequestAmount(request));
    const { isAuthenticated, failureText } = await authenticateUser(
      t(`prompt.${request.kind}`, { amount })
    );
    setErrorMessage(failureText);
    if (!isAuthenticated) return null;

    const id = generateUuid();
    const { withdrawal, refusalCode } = await tracker.submitRequest(
      id,
      request
    );
    if (refusalCode) {
      reportRefusal(id, refusalCode);
      // The next confirmation must be of the current figures.
      await invalidateDependentQueries(queryClient);
      return refusalCode;
    }
    if (withdrawal) haptics.triggerFeedback('success');
    const reference = { kind: request.kind, id };
    // A screen that the employee has moved to is not replaced; the banner reports the outcome.
    if (navigation.isFocused()) openReceipt(reference);
    else navigation.addListener('focus', () => openReceipt(reference));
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
    if (blockingRequest) return null;
    // Read from the cache because a second tap can arrive before the button renders as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return null;
    return mutateAsync(request).catch(() => null);
  }

  return {
    submitWithdrawal,
    isSubmitting,
    /** `submitWithdrawal` does nothing while this is true, and `errorMessage` says why. */
    isBlocked: blockingRequest !== undefined,
    errorMessage: blockingRequest
      ? t('blocked', {
          amount: formatMoney(getRequestAmount(blockingRequest.request)),
        })
      : errorMessage,
    serverRefusalCode,
  };
}

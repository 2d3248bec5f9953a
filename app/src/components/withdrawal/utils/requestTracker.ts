import type { Withdrawal } from '@folego/core';
import {
  QueriesObserver,
  queryOptions,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { queryKeys } from '../../../services/queryKeys';
import {
  hasErrorCode,
  isRefusal,
  type RequestError,
  type RequestErrorCode,
} from '../../../services/requestError';
import type { Session } from '../../../services/session/session';
import { invalidateDependentQueries } from './invalidateDependentQueries';
import { getPollingInterval, isPolledRequest } from './polling';
import { createRequestStorage } from './requestStorage';
import {
  getWithdrawalReference,
  isInRequestWindow,
  isPendingRequest,
  type TrackedRequest,
  type WithdrawalReference,
  type WithdrawalRequest,
} from './trackedRequest';
import { getWithdrawal, postRequest } from './withdrawalApi';
import { getPaymentStatus } from './withdrawalStatus';

/** A POST that waits for a connection and a lock can still be accepted this long after it left. */
const MAX_ACCEPTANCE_DELAY_MS = 45_000;

/** Both fields are absent when the POST got no definite answer. */
interface SendResult {
  withdrawal?: Withdrawal;
  refusalCode?: RequestErrorCode;
}

export type RequestTracker = ReturnType<typeof createRequestTracker>;

/** Owns the state of each money request, from its confirmation until its outcome is seen. */
export function createRequestTracker({
  api,
  services,
  queryClient,
}: Pick<Session, 'api' | 'services' | 'queryClient'>) {
  const storage = createRequestStorage(services.keyValueStore);
  // Refetches on an interval, on reconnection and on return to the foreground.
  const poller = new QueriesObserver(queryClient, []);
  const listeners = new Set<() => void>();
  const activePolls = new Map<string, Promise<Withdrawal>>();
  let requests: TrackedRequest[] = [];

  function setRequests(nextRequests: TrackedRequest[]) {
    requests = nextRequests;
    const queries = requests
      .filter(isPolledRequest)
      .map((request) => getQueryOptions(getWithdrawalReference(request)));
    poller.setQueries(queries as unknown as QueryObserverOptions[]);
    listeners.forEach((listener) => listener());
  }

  function saveRequests(nextRequests: TrackedRequest[]): Promise<void> {
    setRequests(nextRequests);
    return storage.writeRequests(requests.filter(({ isSeen }) => !isSeen));
  }

  function findRequest(id: string) {
    return requests.find((request) => request.id === id);
  }

  /** If the write fails, the next launch finds the earlier state and asks the server again. */
  function updateRequest(id: string, changes: Partial<TrackedRequest>) {
    return saveRequests(
      requests.map((request) =>
        request.id === id ? { ...request, ...changes } : request
      )
    ).catch(() => undefined);
  }

  function recordWithdrawal(withdrawal: Withdrawal) {
    const { id } = withdrawal;
    const cachedWithdrawal = queryClient.getQueryData<Withdrawal>(
      queryKeys.withdrawal(id)
    );
    if (withdrawal.status !== cachedWithdrawal?.status)
      void invalidateDependentQueries(queryClient);
    queryClient.setQueryData(queryKeys.withdrawal(id), withdrawal);

    const status = getPaymentStatus(withdrawal);
    const state = status === 'processing' ? 'accepted' : status;
    const request = findRequest(id);
    if (request && request.state !== state)
      void updateRequest(id, { state, isSeen: false });
  }

  async function sendRequest(request: TrackedRequest): Promise<SendResult> {
    const { id, lastSentAt } = request;
    try {
      const withdrawal = await postRequest(api, request);
      recordWithdrawal(withdrawal);
      return { withdrawal };
    } catch (error) {
      if (!isRefusal(error)) {
        // The POST can have left at any time until now, for example after a token refresh.
        void updateRequest(id, {
          state: 'unacknowledged',
          lastSentAt: Date.now(),
        });
        return {};
      }
      // A refusal rules out this POST only. An earlier one may have arrived, or still arrive.
      const state = request.state === 'sending' ? 'notSent' : 'unacknowledged';
      const refusalCode = (error as RequestError).code;
      void updateRequest(id, { state, refusalCode, lastSentAt });
      return { refusalCode };
    }
  }

  /** Resends or expires an unacknowledged request that the server did not have at `polledAt`. */
  async function handleNotFound(id: string, polledAt: number) {
    const request = findRequest(id);
    if (request?.state !== 'unacknowledged') return undefined;

    if (!request.refusalCode && isInRequestWindow(request.confirmedAt)) {
      await updateRequest(id, { lastSentAt: Date.now() });
      return (await sendRequest(request)).withdrawal;
    }
    // Without `abs`, a clock set far back would leave the request pending until it caught up.
    if (Math.abs(polledAt - request.lastSentAt) >= MAX_ACCEPTANCE_DELAY_MS)
      void updateRequest(id, { state: 'notSent' });
    return undefined;
  }

  async function pollWithdrawal(reference: WithdrawalReference) {
    const polledAt = Date.now();
    try {
      const withdrawal = await getWithdrawal(api, reference);
      recordWithdrawal(withdrawal);
      return withdrawal;
    } catch (error) {
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
      const withdrawal = await handleNotFound(reference.id, polledAt);
      if (!withdrawal) throw error;
      return withdrawal;
    }
  }

  /** The poll of a cancelled query keeps running, and a second one could finish before it. */
  function joinOrStartPoll(reference: WithdrawalReference) {
    const { id } = reference;
    const poll =
      activePolls.get(id) ??
      pollWithdrawal(reference).finally(() => activePolls.delete(id));
    activePolls.set(id, poll);
    return poll;
  }

  function getQueryOptions(reference: WithdrawalReference) {
    return queryOptions({
      queryKey: queryKeys.withdrawal(reference.id),
      queryFn: () => joinOrStartPoll(reference),
      retry: false,
      refetchInterval: ({ state }) =>
        getPollingInterval(findRequest(reference.id), state.data),
    });
  }

  async function restoreRequests() {
    const storedRequests = await storage.readRequests();
    setRequests(
      storedRequests.map((request) =>
        request.state === 'sending'
          ? { ...request, state: 'unacknowledged' }
          : request
      )
    );
    return requests;
  }

  const restoration = restoreRequests();

  return {
    /** Resolves with the requests of earlier launches, as they were before the first poll. */
    restoration,
    /** Oldest first. A seen request stays in this list until the process ends. */
    getRequests: () => requests,
    /** The query of any withdrawal, whether or not its request is tracked. */
    getQueryOptions,
    /** Returns the function that stops polling. */
    startPolling: () => poller.subscribe(() => {}),

    onRequestsChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Stores `request` and then sends it. Rejects, with nothing sent, if it cannot be stored. */
    async submitRequest(id: string, request: WithdrawalRequest) {
      await restoration;
      const trackedRequest: TrackedRequest = {
        id,
        request,
        confirmedAt: Date.now(),
        lastSentAt: Date.now(),
        state: 'sending',
      };
      try {
        await saveRequests([...requests, trackedRequest]);
      } catch (error) {
        setRequests(requests.filter((other) => other !== trackedRequest));
        throw error;
      }
      return sendRequest(trackedRequest);
    },

    /** Ends the tracking of `id`. Does nothing while its outcome is unknown. */
    markOutcomeSeen(id: string) {
      const request = findRequest(id);
      if (request && !isPendingRequest(request))
        void updateRequest(id, { isSeen: true });
    },
  };
}

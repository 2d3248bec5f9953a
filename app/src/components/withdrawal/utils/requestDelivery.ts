import type { Withdrawal } from '@folego/core';
import type { ApiClient } from '../../../services/apiClient';
import {
  hasErrorCode,
  isRefusal,
  RequestError,
  type RequestErrorCode,
} from '../../../services/requestError';
import type { RequestStore } from './requestStore';
import type {
  StoredRequest,
  WithdrawalReference,
  WithdrawalRequest,
} from './storedRequest';
import { isSettled } from './withdrawalStatus';

/** Money never moves on its own later than this after the employee's confirmation. */
const RESEND_WINDOW_MS = 120_000;

/** A POST that waits for a connection and a lock can still be accepted this long after it left. */
const MAX_ACCEPTANCE_DELAY_MS = 45_000;

/** Sent before the server looks up the key, so they say nothing about an earlier attempt. */
const INCONCLUSIVE_RESEND_CODES: RequestErrorCode[] = [
  'RATE_LIMITED',
  'UNAUTHENTICATED',
];

interface DeliveryContext {
  api: ApiClient;
  store: RequestStore;
}

export type DeliveryOutcome =
  | { state: 'accepted'; withdrawal: Withdrawal }
  | { state: 'unacknowledged' }
  | { state: 'notSent'; refusalCode: RequestErrorCode };

/** Stores `request` and then sends it. Rejects, with nothing sent, only if it cannot be stored. */
export async function submitRequest(
  context: DeliveryContext,
  id: string,
  request: WithdrawalRequest
): Promise<DeliveryOutcome> {
  const storedRequest: StoredRequest = {
    id,
    request,
    confirmedAt: Date.now(),
    lastSentAt: Date.now(),
    state: 'sending',
  };
  await context.store.saveRequest(storedRequest);
  return deliverRequest(context, storedRequest);
}

/**
 * Reads a withdrawal. If the server lacks it and its request is unacknowledged, resends the
 * request within the resend window and, after that, marks it `notSent` once no attempt can
 * still be accepted.
 */
export async function fetchWithdrawal(
  context: DeliveryContext,
  { kind, id }: WithdrawalReference
): Promise<Withdrawal> {
  const { api, store } = context;
  try {
    const endpointName = kind === 'advance' ? 'getAdvance' : 'getBillPayment';
    const withdrawal = await api.callEndpoint(endpointName, { params: { id } });
    recordAcceptance(store, withdrawal);
    return withdrawal;
  } catch (error) {
    const storedRequest = store.getRequest();
    const isUnacknowledged =
      storedRequest?.id === id && storedRequest.state === 'unacknowledged';
    if (!isUnacknowledged || !hasErrorCode(error, 'NOT_FOUND')) throw error;

    if (!isInResendWindow(storedRequest)) {
      if (!canStillBeAccepted(storedRequest))
        store.updateRequest(id, { state: 'notSent' });
      throw error;
    }
    store.updateRequest(id, { lastSentAt: Date.now() });
    const outcome = await deliverRequest(context, storedRequest);
    if (outcome.state !== 'accepted') throw error;
    return outcome.withdrawal;
  }
}

async function deliverRequest(
  { api, store }: DeliveryContext,
  storedRequest: StoredRequest
): Promise<DeliveryOutcome> {
  try {
    const withdrawal = await postRequest(api, storedRequest);
    recordAcceptance(store, withdrawal);
    return { state: 'accepted', withdrawal };
  } catch (error) {
    const outcome = classifyPostError(error, storedRequest);
    store.updateRequest(storedRequest.id, outcome);
    return outcome;
  }
}

function postRequest(
  api: ApiClient,
  { id, request }: StoredRequest
): Promise<Withdrawal> {
  return request.kind === 'advance'
    ? api.callEndpoint('createAdvance', {
        body: request.body,
        idempotencyKey: id,
      })
    : api.callEndpoint('payBill', {
        params: { id: request.billId },
        body: request.body,
        idempotencyKey: id,
      });
}

function classifyPostError(
  error: unknown,
  { state }: StoredRequest
): DeliveryOutcome {
  const isConclusive =
    error instanceof RequestError &&
    isRefusal(error) &&
    (state === 'sending' || !INCONCLUSIVE_RESEND_CODES.includes(error.code));
  return isConclusive
    ? { state: 'notSent', refusalCode: error.code }
    : { state: 'unacknowledged' };
}

function recordAcceptance(store: RequestStore, withdrawal: Withdrawal) {
  if (isSettled(withdrawal)) store.removeRequest(withdrawal.id);
  else store.updateRequest(withdrawal.id, { state: 'accepted' });
}

function canStillBeAccepted({ lastSentAt }: StoredRequest): boolean {
  // Without `abs`, a clock set far back would leave the request unresolved until it caught up.
  return Math.abs(Date.now() - lastSentAt) < MAX_ACCEPTANCE_DELAY_MS;
}

function isInResendWindow({ confirmedAt }: StoredRequest): boolean {
  // A negative interval means that the clock was set back, so the real one is unknown.
  const elapsedMs = Date.now() - confirmedAt;
  return elapsedMs >= 0 && elapsedMs <= RESEND_WINDOW_MS;
}

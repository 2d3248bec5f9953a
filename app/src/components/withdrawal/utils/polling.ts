import { isUnsettled, type Withdrawal } from '@folego/core';
import {
  isInRequestWindow,
  isPendingRequest,
  type TrackedRequest,
} from './trackedRequest';

/** A Pix usually settles within this time. */
const FAST_POLLING_DURATION_MS = 5000;
const INTERVALS_MS = { fast: 1000, normal: 10_000, slow: 30_000 };

/** An unseen outcome is polled too, because the bank can return a payment. */
export function isPolledRequest({
  state,
  refusalCode,
  isSeen,
}: TrackedRequest): boolean {
  const isRefused = state === 'notSent' && refusalCode !== undefined;
  return state !== 'sending' && !isRefused && !isSeen;
}

/** `request` is undefined for a withdrawal that this device did not request. */
export function getPollingInterval(
  request: TrackedRequest | undefined,
  withdrawal: Withdrawal | undefined
): number | false {
  if (!request)
    return withdrawal && isUnsettled(withdrawal) ? INTERVALS_MS.normal : false;
  if (!isPendingRequest(request)) return false;
  if (request.state !== 'accepted') return INTERVALS_MS.normal;
  if (!isInRequestWindow(request.confirmedAt)) return INTERVALS_MS.slow;
  return Date.now() - request.confirmedAt < FAST_POLLING_DURATION_MS
    ? INTERVALS_MS.fast
    : INTERVALS_MS.normal;
}

export {
  AUTHORIZATION_VERSION,
  AuthorizationNotice,
} from './components/AuthorizationNotice';
export { UnresolvedRequestBanner } from './components/UnresolvedRequestBanner';
export { useTrackedRequests } from './hooks/useRequestTracker';
export { useWithdrawalSubmission } from './hooks/useWithdrawalSubmission';
export { useWithdrawalTexts } from './hooks/useWithdrawalTexts';
export { InterruptedRequestRedirect } from './InterruptedRequestRedirect';
export { ReceiptScreen } from './ReceiptScreen';
export { RequestTrackerProvider } from './RequestTrackerProvider';
export { invalidateDependentQueries } from './utils/invalidateDependentQueries';
export { STATUS_APPEARANCE } from './utils/statusAppearance';
export type { TrackedRequest } from './utils/trackedRequest';
export { getDisplayStatus } from './utils/withdrawalStatus';

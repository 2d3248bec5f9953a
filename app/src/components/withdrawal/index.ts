export {
  AUTHORIZATION_VERSION,
  AuthorizationNotice,
} from './components/AuthorizationNotice';
export { CreditBanner } from './components/CreditBanner';
export { UnresolvedRequestBanner } from './components/UnresolvedRequestBanner';
export { useTrackedRequests } from './hooks/useRequestTracker';
export { useUnseenCorrections } from './hooks/useUnseenCorrections';
export { useUpcomingDeductions } from './hooks/useUpcomingDeductions';
export { useWithdrawalSubmission } from './hooks/useWithdrawalSubmission';
export { useWithdrawalTexts } from './hooks/useWithdrawalTexts';
export { InterruptedRequestRedirect } from './InterruptedRequestRedirect';
export { ReceiptScreen } from './ReceiptScreen';
export { RequestTrackerProvider } from './RequestTrackerProvider';
export { invalidateDependentQueries } from './utils/invalidateDependentQueries';
export { STATUS_APPEARANCE } from './utils/statusAppearance';
export { getRequestKind, type TrackedRequest } from './utils/trackedRequest';
export { getPaymentStatus } from './utils/withdrawalStatus';

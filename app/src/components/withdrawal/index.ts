export { UnresolvedRequestBanner } from './components/UnresolvedRequestBanner';
export { useWithdrawalSubmission } from './hooks/useWithdrawalSubmission';
export { ReceiptScreen } from './ReceiptScreen';
export { StoredRequestProvider } from './StoredRequestProvider';
export { StoredRequestRecovery } from './StoredRequestRecovery';

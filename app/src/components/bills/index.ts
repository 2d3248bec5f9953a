export { BillDraftSync } from './BillDraftSync';
export { BillEditorScreen } from './BillEditorScreen';
export { BillsScreen } from './BillsScreen';
export { UpcomingBillsCard } from './components/UpcomingBillsCard';
export { usePendingDrafts } from './hooks/useBillDrafts';
export { PayBillScreen } from './PayBillScreen';

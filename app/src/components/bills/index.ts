export { BillDraftSync } from './BillDraftSync';
export { BillEditorScreen } from './BillEditorScreen';
export { BillsScreen } from './BillsScreen';
export { UpcomingBillsCard } from './components/UpcomingBillsCard';
export { PayBillScreen } from './PayBillScreen';

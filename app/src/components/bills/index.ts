export { BillDraftSync } from './BillDraftSync';
export { BillEditorScreen } from './BillEditorScreen';
export { BillsScreen } from './BillsScreen';
export { PayBillScreen } from './PayBillScreen';

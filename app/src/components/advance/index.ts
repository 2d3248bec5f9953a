export { AdvanceConfirmScreen } from './AdvanceConfirmScreen';
export { AdvanceRequestScreen } from './AdvanceRequestScreen';

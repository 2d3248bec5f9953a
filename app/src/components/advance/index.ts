export { AdvanceConfirmScreen } from './AdvanceConfirmScreen';
export { AdvanceRequestScreen } from './AdvanceRequestScreen';
export { CpfPixKeyOffer } from './components/CpfPixKeyOffer';

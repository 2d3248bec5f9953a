export { ActiveEmploymentOffer } from './components/ActiveEmploymentOffer';
export { EmployerLinkScreen } from './EmployerLinkScreen';
export { EmploymentSwitchScreen } from './EmploymentSwitchScreen';
export { ReminderCleanup } from './ReminderCleanup';

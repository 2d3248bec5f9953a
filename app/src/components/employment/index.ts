export { EmployerLinkScreen } from './EmployerLinkScreen';
export { EmploymentSwitchScreen } from './EmploymentSwitchScreen';

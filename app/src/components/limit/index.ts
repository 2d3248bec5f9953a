export { PersonalLimitScreen } from './PersonalLimitScreen';

export { BalanceDetailScreen } from './BalanceDetailScreen';

export { BalanceDetailScreen } from './BalanceDetailScreen';
export { BalanceActionButton } from './components/BalanceActionButton';
export { BalanceLoader, type LoadedBalance } from './components/BalanceLoader';
export { BenefitsPausedBanner } from './components/BenefitsPausedBanner';
export { BlockedBanner } from './components/BlockedBanner';
export { StaleBalancesBanner } from './components/StaleBalancesBanner';
export { UnavailableScreen } from './components/UnavailableScreen';
export { useBalanceTexts } from './hooks/useBalanceTexts';

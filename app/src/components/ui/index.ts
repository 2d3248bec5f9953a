export { AmountHeadline } from './AmountHeadline';
export { AppText } from './AppText';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Chip } from './Chip';
export { ConfirmationModal } from './ConfirmationModal';
export { Divider } from './Divider';
export { EmptyState } from './EmptyState';
export { FieldFrame, type FieldFrameProps } from './FieldFrame';
export { IconButton } from './IconButton';
export { InlineError } from './InlineError';
export { LargeAmount } from './LargeAmount';
export { MoneyRow } from './MoneyRow';
export { NavigationRow } from './NavigationRow';
export { OfflineBanner } from './OfflineBanner';
export { ProgressBar } from './ProgressBar';
export { QueryPlaceholder } from './QueryPlaceholder';
export { RadioOption } from './RadioOption';
export { RefreshFailedBanner } from './RefreshFailedBanner';
export { RowLabel } from './RowLabel';
export { Screen } from './Screen';
export { ScreenTitle } from './ScreenTitle';
export { SheetModal } from './SheetModal';
export { SplitRow } from './SplitRow';
export { StatusBadge } from './StatusBadge';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
export { TextLink } from './TextLink';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export {
  estimateAmountWidth,
  useAmountFontSize,
} from './hooks/useAmountFontSize';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useHeaderTitle } from './hooks/useHeaderTitle';
export { useRefreshControl } from './hooks/useRefreshControl';
export { ValueRow } from './ValueRow';
export { TONES, type Tone } from './tones';

import { getBlockedReason, type Home, type WithdrawalType } from '@folego/core';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { Banner } from '../../ui';
import { useBlockDescriber } from '../hooks/useBlockDescriber';

interface BlockedBannerProps {
  home: Home;
  type: WithdrawalType;
}

/** Explains what blocks a withdrawal of `type`. Renders nothing if it is not blocked. */
export function BlockedBanner({ home, type }: BlockedBannerProps) {
  const describeBlock = useBlockDescriber(home);
  const reason = getBlockedReason(home, type);
  if (!reason) return null;

  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      {...describeBlock(reason, type)}
    />
  );
}

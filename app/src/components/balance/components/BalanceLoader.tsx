import type { AdvanceType, Balance, Home } from '@folego/core';
import type { UseQueryResult } from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../../hooks/useHome';
import { QueryPlaceholder, Screen } from '../../ui';
import { UnavailableScreen } from './UnavailableScreen';

export interface LoadedBalance {
  home: Home;
  balance: Balance;
  homeQuery: UseQueryResult<Home>;
}

interface BalanceLoaderProps {
  type: AdvanceType;
  /** Treats a balance that can only pay bills as removed. */
  requiresAdvance?: boolean;
  children: (loadedBalance: LoadedBalance) => ReactNode;
}

/** Renders a screen about one balance once it is loaded, for as long as the employer offers it. */
export function BalanceLoader({
  type,
  requiresAdvance = false,
  children,
}: BalanceLoaderProps) {
  const { t } = useTranslation('balance');
  const homeQuery = useHome();
  const home = homeQuery.data;
  if (!home) {
    return (
      <Screen>
        <QueryPlaceholder query={homeQuery} />
      </Screen>
    );
  }
  if (home.employment.status === 'terminated') {
    return (
      <UnavailableScreen
        icon={CirclePause}
        title={t('blockedTitles.BENEFITS_PAUSED')}
        message={t('blockedMessages.terminated')}
      />
    );
  }

  const balance = home.balances.find((candidate) => candidate.type === type);
  if (
    !balance ||
    (requiresAdvance && !home.agreement.benefits.includes(type))
  ) {
    return (
      <UnavailableScreen
        icon={Info}
        title={t('removed.title')}
        message={t('removed.message')}
      />
    );
  }
  return children({ home, balance, homeQuery });
}

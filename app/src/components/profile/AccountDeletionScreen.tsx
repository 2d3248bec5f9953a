import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SupportLink } from '../auth';
import {
  AppText,
  Button,
  Card,
  OfflineBanner,
  RefreshFailedBanner,
  Screen,
} from '../ui';
import { AmountOwedCard } from './components/AmountOwedCard';
import { DeletionModal } from './components/DeletionModal';
import { SecurityHoldBanner } from './components/SecurityHoldBanner';

export function AccountDeletionScreen() {
  const { t } = useTranslation('profile');
  const query = useAccount();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const account = query.data;
  if (!account) return null;
  // The cached amount owed can lack the latest withdrawal.
  const isAmountCurrent = query.isFetchedAfterMount && !query.isError;

  return (
    <Screen
      footer={
        <Button
          label={t('deletion.action')}
          variant="destructive"
          disabled={
            !isOnline || !isAmountCurrent || account.securityHold !== null
          }
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner message={t('deletion.offline')} />
      <RefreshFailedBanner query={query} />
      {account.securityHold && (
        <SecurityHoldBanner hold={account.securityHold} />
      )}
      <AmountOwedCard account={account} />
      <Card title={t('deletion.erasedTitle')}>
        <AppText variant="detail">{t('deletion.erasedMessage')}</AppText>
      </Card>
      <Card title={t('deletion.keptTitle')}>
        <AppText variant="detail">{t('deletion.keptMessage')}</AppText>
      </Card>
      <SupportLink />
      <DeletionModal
        visible={isConfirming}
        account={account}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

import type { Balance, Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { AppNavigation } from '../../../navigation/routes';
import { Button } from '../../ui';

interface BalanceActionButtonProps {
  home: Home;
  balance: Balance;
}

/** Opens the advance request, or Bills when the balance can only pay bills. */
export function BalanceActionButton({
  home,
  balance: { type, blockedReason, zeroReason },
}: BalanceActionButtonProps) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation<AppNavigation>();
  const isOnline = useIsOnline();

  if (!home.agreement.benefits.includes(type)) {
    return (
      <Button
        label={t('actions.bills')}
        variant="secondary"
        onPress={() => navigation.popTo('MainTabs', { screen: 'Bills' })}
      />
    );
  }
  return (
    <Button
      label={t(`actions.${type}`)}
      variant={blockedReason || zeroReason ? 'secondary' : 'primary'}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('AdvanceRequest', { type }, { pop: true })
      }
    />
  );
}

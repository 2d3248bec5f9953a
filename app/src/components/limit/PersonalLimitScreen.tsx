import { LIMIT_INCREASE_DELAY_HOURS, type Home } from '@folego/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useHome } from '../../hooks/useHome';
import { useIsOnline } from '../../hooks/useIsOnline';
import { StaleBalancesBanner } from '../balance';
import {
  AppText,
  Button,
  Card,
  QueryPlaceholder,
  Screen,
  UnsavedChangesGuard,
} from '../ui';
import { LimitField } from './components/LimitField';
import { LimitUsageCard } from './components/LimitUsageCard';
import { PendingIncreaseBanner } from './components/PendingIncreaseBanner';
import { SaveOutcomeBanner } from './components/SaveOutcomeBanner';
import { useLimitForm } from './hooks/useLimitForm';
import { useLimitMutation } from './hooks/useLimitMutation';

export function PersonalLimitScreen() {
  const homeQuery = useHome();
  if (!homeQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={homeQuery} />
      </Screen>
    );
  }
  return <LimitForm home={homeQuery.data} homeQuery={homeQuery} />;
}

interface LimitFormProps {
  home: Home;
  homeQuery: UseQueryResult<Home>;
}

function LimitForm({ home, homeQuery }: LimitFormProps) {
  const { t } = useTranslation('limit');
  const isOnline = useIsOnline();
  // A covered screen cannot present the guard's modal on iOS.
  const isFocused = useIsFocused();
  const { amountText, feedback, change, setAmountText, resetForm } =
    useLimitForm(home);
  const mutation = useLimitMutation();
  const { personalLimit } = home;
  const canSend = isOnline && !mutation.isPending;

  function handleChange(text: string | null) {
    if (mutation.isPending) return;
    setAmountText(text);
  }

  function saveLimit(monthlyLimitCents: number | null) {
    Keyboard.dismiss();
    mutation.mutate(monthlyLimitCents, { onSuccess: resetForm });
  }

  return (
    <Screen
      footer={
        <>
          <SaveOutcomeBanner
            mutation={mutation}
            limit={personalLimit}
            hasUnsavedChange={change !== undefined}
          />
          <Button
            label={t('save')}
            busy={mutation.isPending}
            disabled={!change || !isOnline}
            onPress={() => change && saveLimit(change.monthlyLimitCents)}
          />
        </>
      }
    >
      <StaleBalancesBanner query={homeQuery} offlineMessage={t('offline')} />
      {personalLimit.pendingIncrease && (
        <PendingIncreaseBanner
          increase={personalLimit.pendingIncrease}
          onCancel={
            canSend
              ? () => saveLimit(personalLimit.monthlyLimitCents)
              : undefined
          }
        />
      )}
      <LimitField
        value={amountText}
        onChange={handleChange}
        feedback={feedback}
      />
      <LimitUsageCard
        home={home}
        limitCents={(change ?? personalLimit).monthlyLimitCents}
      />
      <Card title={t('rules.title')}>
        <AppText variant="detail">
          {t('rules.delay', { hours: LIMIT_INCREASE_DELAY_HOURS })}
        </AppText>
        {home.agreement.benefits.includes('billPay') && (
          <AppText variant="detail">{t('rules.bills')}</AppText>
        )}
      </Card>
      <UnsavedChangesGuard
        hasUnsavedChanges={
          isFocused && change !== undefined && !mutation.isPending
        }
        {...t('unsavedChange', { returnObjects: true })}
      />
    </Screen>
  );
}

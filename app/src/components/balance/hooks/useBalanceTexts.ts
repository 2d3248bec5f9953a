import type { Balance, Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import type { Tone } from '../../ui';
import { useBlockDescriber } from './useBlockDescriber';
import { useZeroExplanation } from './useZeroExplanation';

/** Why nothing can be drawn from a balance, and when that ends if it is known. */
interface Restriction {
  title: string;
  message: string;
  tone: Tone;
  icon: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function useBalanceTexts(home: Home, balance: Balance) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation<AppNavigation>();
  const describeBlock = useBlockDescriber(home);
  const zeroExplanation = useZeroExplanation(home, balance);
  const { type, blockedReason, zeroReason } = balance;
  const withdrawalType = home.agreement.benefits.includes(type)
    ? type
    : 'billPayment';

  function describeRestriction(): Restriction | null {
    if (blockedReason) {
      const sentences = [describeBlock(blockedReason, withdrawalType)];
      // During a pause, a date on which the balance grows again would be false.
      if (
        zeroExplanation &&
        blockedReason !== 'BENEFITS_PAUSED' &&
        blockedReason !== zeroReason
      )
        sentences.push(zeroExplanation.message);
      return {
        title: t(`blockedTitles.${blockedReason}`),
        message: sentences.join(' '),
        tone: 'warning',
        icon: CirclePause,
      };
    }
    if (!zeroExplanation) return null;

    const limitAction = {
      label: t('actions.personalLimit'),
      onPress: () => navigation.navigate('PersonalLimit'),
    };
    return {
      ...zeroExplanation,
      tone: 'info',
      icon: Info,
      action: zeroReason === 'PERSONAL_LIMIT_REACHED' ? limitAction : undefined,
    };
  }

  return {
    label: t(`availableLabels.${withdrawalType}`),
    restriction: describeRestriction(),
  };
}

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

/** These still apply once a block ends. The others can be an effect of the block, or contradict its dates. */
const PERSISTENT_ZERO_REASONS: Balance['zeroReason'][] = [
  'BEFORE_FIRST_PAYROLL',
  'THIRTEENTH_YEAR_ENDED',
  'NO_FIXED_PAY',
  'PERSONAL_LIMIT_REACHED',
];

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
      const { title, message } = describeBlock(blockedReason, withdrawalType);
      const staysZero =
        zeroExplanation &&
        blockedReason !== 'BENEFITS_PAUSED' &&
        PERSISTENT_ZERO_REASONS.includes(zeroReason);
      return {
        title,
        message: staysZero ? `${message} ${zeroExplanation.message}` : message,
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

import { formatMoney } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Banner } from '../../ui';
import { useStoredRequest } from '../hooks/useRequestStore';
import { STATUS_APPEARANCE } from '../utils/statusAppearance';
import {
  getRequestAmount,
  getWithdrawalReference,
} from '../utils/storedRequest';

/** Points to the latest request until it settles, so that nobody repeats it unknowingly. */
export function UnresolvedRequestBanner() {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  const storedRequest = useStoredRequest();
  if (!storedRequest || storedRequest.state === 'sending') return null;

  const status = storedRequest.state === 'notSent' ? 'failed' : 'processing';
  return (
    <Banner
      {...STATUS_APPEARANCE[status]}
      message={t(`unresolved.${status}`, {
        amount: formatMoney(getRequestAmount(storedRequest.request)),
      })}
      action={{
        label: t('unresolved.open'),
        onPress: () =>
          navigation.navigate('Receipt', getWithdrawalReference(storedRequest)),
      }}
    />
  );
}

import { formatMoney } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Banner } from '../../ui';
import { useTrackedRequests } from '../hooks/useRequestTracker';
import { STATUS_APPEARANCE } from '../utils/statusAppearance';
import { getRequestAmount } from '../utils/trackedRequest';

const STATE_APPEARANCE = {
  ...STATUS_APPEARANCE,
  unacknowledged: STATUS_APPEARANCE.processing,
  accepted: STATUS_APPEARANCE.processing,
  notSent: STATUS_APPEARANCE.failed,
};

/** Links to the receipt of each request whose outcome the employee has not seen. */
export function UnresolvedRequestBanner() {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();

  return useTrackedRequests().map(({ id, request, state, isSeen }) =>
    state === 'sending' || isSeen ? null : (
      <Banner
        key={id}
        {...STATE_APPEARANCE[state]}
        message={t(`requestStates.${state}`, {
          amount: formatMoney(getRequestAmount(request)),
        })}
        action={{
          label: t('openRequest'),
          onPress: () =>
            navigation.navigate('Receipt', { kind: request.kind, id }),
        }}
      />
    )
  );
}

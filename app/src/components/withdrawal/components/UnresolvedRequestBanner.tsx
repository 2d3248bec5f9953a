import { formatMoney } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Banner } from '../../ui';
import { useTrackedRequests } from '../hooks/useRequestTracker';
import { useSubmissionKey } from '../hooks/useSubmissionKey';
import { useUnseenCorrections } from '../hooks/useUnseenCorrections';
import { STATUS_APPEARANCE } from '../utils/statusAppearance';
import { getRequestAmount } from '../utils/trackedRequest';

const APPEARANCE = {
  ...STATUS_APPEARANCE,
  sending: STATUS_APPEARANCE.processing,
  unacknowledged: STATUS_APPEARANCE.processing,
  accepted: STATUS_APPEARANCE.processing,
  notSent: STATUS_APPEARANCE.failed,
  corrected: STATUS_APPEARANCE.paid,
  credit: STATUS_APPEARANCE.paid,
};

/** Links to the receipt of each withdrawal with an outcome or a correction that is still unseen. */
export function UnresolvedRequestBanner() {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  const isSubmitting = useIsMutating({ mutationKey: useSubmissionKey() }) > 0;
  const { corrections } = useUnseenCorrections();

  const requestNotices = useTrackedRequests()
    .filter(
      ({ state, isSeen }) => !isSeen && !(isSubmitting && state === 'sending')
    )
    .map(({ id, request, state }) => ({
      id,
      kind: request.kind,
      reason: state,
      amountCents: getRequestAmount(request),
    }));
  const correctionNotices = Object.values(corrections)
    .filter((correction) => correction !== undefined)
    .filter(({ id }) => !requestNotices.some((notice) => notice.id === id));

  return [...requestNotices, ...correctionNotices].map(
    ({ id, kind, reason, amountCents }) => (
      <Banner
        key={id}
        {...APPEARANCE[reason]}
        message={t(`notices.${reason}`, { amount: formatMoney(amountCents) })}
        action={{
          label: t('openRequest'),
          onPress: () => navigation.navigate('Receipt', { kind, id }),
        }}
      />
    )
  );
}

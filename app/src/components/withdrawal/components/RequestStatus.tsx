import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { Banner, OfflineBanner } from '../../ui';
import { getRequestAmount, type TrackedRequest } from '../utils/trackedRequest';
import { DelayBanner } from './DelayBanner';
import { ReceiptHeadline } from './ReceiptHeadline';

interface RequestStatusProps {
  trackedRequest: TrackedRequest;
  isDelayed: boolean;
}

/** The receipt of a request for which the server has returned no withdrawal. */
export function RequestStatus({
  trackedRequest: { request, state, refusalCode },
  isDelayed,
}: RequestStatusProps) {
  const { t } = useTranslation('withdrawal');
  const translateError = useErrorTranslator();
  const amountProps = {
    cents: getRequestAmount(request),
    caption: t(`requestedAmount.${request.kind}`),
  };

  if (state === 'notSent') {
    return (
      <>
        <ReceiptHeadline
          status="failed"
          title={t('notSent.title')}
          {...amountProps}
        />
        <Banner
          tone="error"
          title={t('notSent.noMoneyMoved')}
          message={
            refusalCode ? translateError(refusalCode) : t('notSent.expired')
          }
        />
      </>
    );
  }
  return (
    <>
      <ReceiptHeadline
        status="processing"
        title={t('headlines.processing')}
        {...amountProps}
      />
      <OfflineBanner message={t('offline')} />
      {isDelayed ? (
        <DelayBanner state="unacknowledged" />
      ) : (
        <Banner
          title={t('unacknowledged.title')}
          message={t('unacknowledged.message')}
        />
      )}
    </>
  );
}

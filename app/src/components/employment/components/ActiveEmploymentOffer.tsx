import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../ui';
import { useEmploymentSelection } from '../hooks/useEmploymentSelection';
import { LinkEmploymentButton } from './LinkEmploymentButton';

/** Renders nothing unless the linked employment is inactive and the account has an active one. */
export function ActiveEmploymentOffer() {
  const { t } = useTranslation('employment');
  const selection = useEmploymentSelection();
  const activeEmployments = selection.employments.filter(
    ({ status }) => status === 'active'
  );
  const [offeredEmployment] = activeEmployments;
  if (
    !offeredEmployment ||
    activeEmployments.some(({ id }) => id === selection.linkedId)
  ) {
    return null;
  }

  const { id, employerName } = offeredEmployment;
  return (
    <Card title={t('offer.title')}>
      <AppText variant="detail">{t('offer.message', { employerName })}</AppText>
      <LinkEmploymentButton
        label={t('offer.submit')}
        selection={{ ...selection, selectedId: id }}
      />
    </Card>
  );
}

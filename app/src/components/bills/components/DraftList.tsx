import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText, Banner } from '../../ui';
import { useRefusalText } from '../hooks/useRefusalText';
import { needsSmsCode, type BillDraft } from '../utils/draftStorage';
import { BillItem } from './BillItem';
import { BillSection } from './BillSection';
import { BillVerificationModal } from './BillVerificationModal';
import type { DeletionTarget } from './DeleteBillModal';

interface DraftListProps {
  drafts: BillDraft[];
  onDelete: (target: DeletionTarget) => void;
}

export function DraftList({ drafts, onDelete }: DraftListProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const getRefusalText = useRefusalText();
  const { formatDate } = useDateFormatter();
  const [isVerifying, setIsVerifying] = useState(false);
  const closeVerification = () => setIsVerifying(false);

  function renderDraft(draft: BillDraft) {
    const { id, fields } = draft;
    const refusalText = getRefusalText(draft);
    return (
      <BillItem
        key={id}
        fields={fields}
        onPress={() => navigation.navigate('BillEditor', { billId: id })}
        deletion={{
          label: t('draftDeletion.shortAction'),
          onDelete: () => onDelete({ id, payee: fields.payee, draft }),
        }}
      >
        <AppText variant="detail">{formatDate(fields.dueDate)}</AppText>
        <AppText variant="detail" color={refusalText ? 'error' : 'warning'}>
          {refusalText ?? t('drafts.pending')}
        </AppText>
      </BillItem>
    );
  }

  return (
    <BillSection title={t('drafts.title')}>
      {drafts.some(needsSmsCode) && (
        <Banner
          message={t('drafts.smsRequired')}
          action={{
            label: t('drafts.requestSms'),
            onPress: () => setIsVerifying(true),
          }}
        />
      )}
      {drafts.map(renderDraft)}
      <BillVerificationModal
        visible={isVerifying}
        onVerified={closeVerification}
        onCancel={closeVerification}
      />
    </BillSection>
  );
}

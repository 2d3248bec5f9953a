import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText } from '../../ui';
import type { BillDraft } from '../utils/draftStorage';
import { BillItem } from './BillItem';
import { BillSection } from './BillSection';
import type { DeletionTarget } from './DeleteBillModal';

interface DraftListProps {
  drafts: BillDraft[];
  onDelete: (target: DeletionTarget) => void;
}

export function DraftList({ drafts, onDelete }: DraftListProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  const translateError = useErrorTranslator();
  const { formatDate } = useDateFormatter();
  if (drafts.length === 0) return null;

  return (
    <BillSection title={t('drafts.title')}>
      {drafts.map(({ id, fields, refusalCode }) => (
        <BillItem
          key={id}
          fields={fields}
          onPress={() => navigation.navigate('BillEditor', { billId: id })}
          deleteLabel={t('draftDeletion.shortAction')}
          onDelete={() => onDelete({ id, payee: fields.payee, isDraft: true })}
        >
          <AppText variant="detail">{formatDate(fields.dueDate)}</AppText>
          <AppText variant="detail" color={refusalCode ? 'error' : 'warning'}>
            {refusalCode
              ? t('drafts.refused', { reason: translateError(refusalCode) })
              : t('drafts.pending')}
          </AppText>
        </BillItem>
      ))}
    </BillSection>
  );
}

import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { AppText } from '../../ui';

interface ReportDateNoteProps {
  reportedOn: string | null;
}

export function ReportDateNote({ reportedOn }: ReportDateNoteProps) {
  const { t } = useTranslation('balance');
  const { formatDate } = useDateFormatter();
  if (!reportedOn) return null;
  return (
    <AppText variant="detail">
      {t('reportedOn', { date: formatDate(reportedOn) })}
    </AppText>
  );
}

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../balance';

export function MissingBillScreen() {
  const { t } = useTranslation('bills');
  return (
    <UnavailableScreen
      icon={ReceiptText}
      title={t('missing.title')}
      message={t('missing.message')}
    />
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter } from '../utils/dateFormatter';

export function useDateFormatter() {
  const { t } = useTranslation('ui');
  return useMemo(() => createDateFormatter(t), [t]);
}

import { formatLocalDate, type Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { ScreenTitle } from '../../ui';

interface HomeGreetingProps {
  home: Home;
  /** When `home` arrived, in milliseconds on the device's clock. */
  fetchedAt: number;
}

export function HomeGreeting({ home, fetchedAt }: HomeGreetingProps) {
  const { t } = useTranslation('home');
  const { formatDateTime, formatTime } = useDateFormatter();
  const wasFetchedToday =
    formatLocalDate(new Date(fetchedAt)) === formatLocalDate(new Date());
  const updateText = wasFetchedToday
    ? t('updatedToday', { time: formatTime(home.updatedAt) })
    : t('updatedEarlier', { dateTime: formatDateTime(home.updatedAt) });

  return (
    <ScreenTitle
      title={t('greeting', {
        name: getFirstName(home.employment.employeeName),
      })}
      subtitle={`${home.agreement.employerName} · ${updateText}`}
    />
  );
}

/** Payroll systems often hold names in capitals. */
function getFirstName(fullName: string): string {
  const [name = fullName] = fullName.split(/\s/);
  return name === name.toUpperCase()
    ? name.replace(
        /[^-']+/g,
        (part) => part.charAt(0) + part.slice(1).toLowerCase()
      )
    : name;
}

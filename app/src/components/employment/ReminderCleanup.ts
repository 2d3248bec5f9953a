import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';

/** Mounted while no employment is linked, when no bill or receipt can be opened from an alert. */
export function ReminderCleanup() {
  const { notifications } = useServices();
  useEffect(() => {
    void notifications.cancelAllNotifications();
  }, [notifications]);
  return null;
}

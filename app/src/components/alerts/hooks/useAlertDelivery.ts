import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import type { TimedAlert } from '../../../services/pushGateway';
import { queryKeys } from '../../../services/queryKeys';
import { invalidateDependentQueries } from '../../withdrawal';
import { readDeliveryLog, writeDeliveryLog } from '../utils/deliveryLogStorage';
import { planDelivery } from '../utils/planDelivery';
import { useNotificationBuilder } from './useNotificationBuilder';
import { useSeenOutcomes } from './useSeenOutcomes';

/** Returns a stable function that turns a schedule into triggers and immediate notifications. */
export function useAlertDelivery(): (alerts: TimedAlert[]) => void {
  const { keyValueStore, notifications } = useServices();
  const queryClient = useQueryClient();
  const buildNotification = useNotificationBuilder();
  const isOutcomeSeen = useSeenOutcomes();

  async function displayAlert(alert: TimedAlert) {
    if (alert.kind === 'withdrawalOutcome') {
      // Once polling has ended, the screens learn of the outcome only from here.
      const queryKey = queryKeys.withdrawal(alert.withdrawalId);
      void queryClient.invalidateQueries({ queryKey });
      if (isOutcomeSeen(alert.withdrawalId)) return;
      void invalidateDependentQueries(queryClient);
    }
    await notifications.displayNotification(buildNotification(alert));
  }

  async function deliverAlerts(alerts: TimedAlert[]) {
    const previousLog = await readDeliveryLog(keyValueStore);
    const { scheduledAlerts, dueAlerts, log } = planDelivery(
      alerts,
      previousLog,
      Date.now()
    );
    await notifications.replaceSchedule(scheduledAlerts.map(buildNotification));
    await writeDeliveryLog(keyValueStore, log);
    for (const alert of dueAlerts) await displayAlert(alert);
  }

  // The scope serializes deliveries, so that two cannot read the same log.
  const { mutate } = useMutation({
    scope: { id: 'alertDelivery' },
    mutationFn: deliverAlerts,
  });
  return mutate;
}

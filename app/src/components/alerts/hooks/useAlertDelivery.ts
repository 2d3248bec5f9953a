import { useNavigation } from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import type { AppNavigation, AppStackRoutes } from '../../../navigation/routes';
import type { TimedAlert } from '../../../services/pushGateway';
import { queryKeys } from '../../../services/queryKeys';
import {
  invalidateDependentQueries,
  useTrackedRequests,
  useUnseenCorrections,
} from '../../withdrawal';
import { readDeliveryLog, writeDeliveryLog } from '../utils/deliveryLogStorage';
import { describeAlert } from '../utils/describeAlert';
import { planDelivery, type WithdrawalAlert } from '../utils/planDelivery';
import { useNotificationBuilder } from './useNotificationBuilder';

/** Returns a stable function that turns a schedule into triggers and immediate notifications. */
export function useAlertDelivery(): (alerts: TimedAlert[]) => void {
  const { keyValueStore, notifications } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const queryClient = useQueryClient();
  const requests = useTrackedRequests();
  const { updateCorrections } = useUnseenCorrections();
  const settings = useAccount().data?.notifications;
  const { buildReminder, buildWithdrawalNotification } =
    useNotificationBuilder();

  function isAlertSeen(alert: WithdrawalAlert) {
    if (getVisibleReceiptId(navigation) === alert.withdrawalId) return true;
    const request = requests.find(({ id }) => id === alert.withdrawalId);
    return (
      alert.kind === 'withdrawalOutcome' &&
      !alert.isCorrection &&
      request?.state === alert.outcome &&
      request.isSeen
    );
  }

  async function displayAlert(alert: WithdrawalAlert) {
    void queryClient.invalidateQueries({
      queryKey: queryKeys.withdrawal(alert.withdrawalId),
    });
    if (isAlertSeen(alert)) return;
    void invalidateDependentQueries(queryClient);

    const { reason, ...fields } = describeAlert(alert);
    if (reason !== 'paid' && reason !== 'failed')
      updateCorrections({ [fields.id]: { ...fields, reason } });
    if (settings?.paymentUpdates)
      await notifications.displayNotification(
        buildWithdrawalNotification(alert)
      );
  }

  async function deliverAlerts(alerts: TimedAlert[]) {
    const previousLog = await readDeliveryLog(keyValueStore);
    const { reminders, dueAlerts, log } = planDelivery(
      alerts,
      previousLog,
      Date.now()
    );
    await notifications.replaceSchedule(reminders.map(buildReminder));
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

function getVisibleReceiptId(navigation: AppNavigation): string | null {
  const route = navigation.getState()?.routes.at(-1);
  if (route?.name !== 'Receipt' || !focusManager.isFocused()) return null;
  return (route.params as AppStackRoutes['Receipt']).id;
}

import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import type { AppNavigation } from '../../navigation/routes';
import {
  createPushGateway,
  type AlertTarget,
  type TimedAlert,
} from '../../services/pushGateway';
import { useTrackedRequests } from '../withdrawal';
import { useAlertDelivery } from './hooks/useAlertDelivery';
import {
  applyLocalChanges,
  type PendingBillDraft,
} from './utils/applyLocalChanges';

/** The routes that have an `UnsavedChangesGuard`. */
const GUARDED_ROUTES = [
  'BillEditor',
  'PayBill',
  'PersonalLimit',
  'Quiz',
] as const;

interface AlertSyncProps {
  billDrafts: PendingBillDraft[];
}

/** Keeps the device's notifications equal to the server's schedule, and opens a pressed one. */
export function AlertSync({ billDrafts }: AlertSyncProps) {
  const navigation = useNavigation<AppNavigation>();
  const session = useSession();
  const [gateway] = useState(() => createPushGateway(session));
  const [alerts, setAlerts] = useState<TimedAlert[] | null>(null);
  const requests = useTrackedRequests();
  const deliverAlerts = useAlertDelivery();

  useEffect(() => gateway.onMessage(setAlerts), [gateway]);
  useEffect(() => {
    if (alerts) deliverAlerts(applyLocalChanges(alerts, billDrafts, requests));
  }, [alerts, billDrafts, requests, deliverAlerts]);
  useEffect(
    () => gateway.onOpen((target) => openTarget(navigation, target)),
    [gateway, navigation]
  );
  return null;
}

function openTarget(navigation: AppNavigation, { kind, id }: AlertTarget) {
  const [name, params] =
    kind === 'bill' ? ['PayBill', { billId: id }] : ['Receipt', { kind, id }];
  const currentRoute = navigation.getState()?.routes.at(-1)?.name;
  // Replacing runs the guard now. Left in the stack, it would block the reset that follows a payment.
  navigation.dispatch(
    GUARDED_ROUTES.some((route) => route === currentRoute)
      ? StackActions.replace(name, params)
      : CommonActions.navigate(name, params)
  );
}

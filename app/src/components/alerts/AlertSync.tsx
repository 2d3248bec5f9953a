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
} from '../../services/pushGateway';
import { useAlertDelivery } from './hooks/useAlertDelivery';

/** The routes that have an `UnsavedChangesGuard`. */
const GUARDED_ROUTES = ['BillEditor', 'PayBill', 'Quiz'] as const;

/** Keeps the device's notifications equal to the server's schedule, and opens a pressed one. */
export function AlertSync() {
  const navigation = useNavigation<AppNavigation>();
  const session = useSession();
  const [gateway] = useState(() => createPushGateway(session));
  const deliverAlerts = useAlertDelivery();

  useEffect(() => gateway.onMessage(deliverAlerts), [gateway, deliverAlerts]);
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

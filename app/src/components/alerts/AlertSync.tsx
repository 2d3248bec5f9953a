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
  // Left in the stack, an editor with unsaved changes would block the reset that follows a payment.
  const isEditorOpen =
    navigation.getState()?.routes.at(-1)?.name === 'BillEditor';
  navigation.dispatch(
    isEditorOpen
      ? StackActions.replace(name, params)
      : CommonActions.navigate(name, params)
  );
}

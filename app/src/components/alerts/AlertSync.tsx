import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import type { AppNavigation } from '../../navigation/routes';
import { createPushGateway } from '../../services/pushGateway';
import { useAlertDelivery } from './hooks/useAlertDelivery';

/** Keeps the device's notifications equal to the server's schedule, and opens a pressed one. */
export function AlertSync() {
  const navigation = useNavigation<AppNavigation>();
  const session = useSession();
  const [gateway] = useState(() => createPushGateway(session));
  const deliverAlerts = useAlertDelivery();

  useEffect(() => gateway.onMessage(deliverAlerts), [gateway, deliverAlerts]);
  useEffect(
    () =>
      gateway.onOpen(({ kind, id }) => {
        if (kind === 'bill') navigation.navigate('PayBill', { billId: id });
        else navigation.navigate('Receipt', { kind, id });
      }),
    [gateway, navigation]
  );
  return null;
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../services/deviceServices';
import { queryKeys } from '../services/queryKeys';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `permissionStatus` is read again whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: permissionStatus } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => permissions.getNotificationPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await permissions.requestNotificationPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    // iOS can reject the triggers that were created before the permission was granted.
    void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });
    return status;
  }

  /** Opens the system settings if the request showed no prompt. */
  async function enableNotifications() {
    // Android reports `requestable` also when it will show no prompt, so only iOS can tell.
    const showsPrompt =
      Platform.OS === 'ios' && permissionStatus === 'requestable';
    const status = await requestPermission();
    if (status === 'blocked' && !showsPrompt)
      await permissions.openSystemSettings();
  }

  return { permissionStatus, requestPermission, enableNotifications };
}

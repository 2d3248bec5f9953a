import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import type { PermissionService, PermissionStatus } from '../deviceServices';

const STATUS_BY_NATIVE_STATUS: Record<
  NativePermissionStatus,
  PermissionStatus
> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: PermissionService = {
  async requestCameraPermission() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA
    );
    return STATUS_BY_NATIVE_STATUS[status];
  },
  async getNotificationPermission() {
    const { status } = await checkNotifications();
    return STATUS_BY_NATIVE_STATUS[status];
  },
  async requestNotificationPermission() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUS_BY_NATIVE_STATUS[status];
  },
  openSystemSettings: () => openSettings('application'),
};

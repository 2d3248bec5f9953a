import { Platform } from 'react-native';
import {
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

test("requestCameraPermission requests the current platform's permission", async () => {
  await permissions.requestCameraPermission();

  expect(request).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'ios.permission.CAMERA',
      android: 'android.permission.CAMERA',
    })
  );
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('native status %s is reported as %s', async (status, expected) => {
  request.mockResolvedValue(status);
  checkNotifications.mockResolvedValue({ status });
  requestNotifications.mockResolvedValue({ status });

  expect(await permissions.requestCameraPermission()).toBe(expected);
  expect(await permissions.getNotificationPermission()).toBe(expected);
  expect(await permissions.requestNotificationPermission()).toBe(expected);
});

import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface StoredTokens {
  accessToken: string;
  refreshToken: string;
}

export interface SecureTokenStore {
  readTokens(): Promise<StoredTokens | null>;
  writeTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type DeviceAuthenticationResult =
  'success' | 'cancelled' | 'lockedOut' | 'noScreenLock' | 'unavailable';

/** The system prompt for biometrics or the device PIN. A failure is a result, not a rejection. */
export interface DeviceAuthenticator {
  authenticateUser(prompt: {
    title: string;
    cancelLabel: string;
    /** The iOS button that switches from biometrics to the device passcode. */
    passcodeLabel: string;
  }): Promise<DeviceAuthenticationResult>;
}

export interface PermissionService {
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Android reports `blocked` only in reply to a request. */
  getNotificationPermission(): Promise<PermissionStatus>;
  requestNotificationPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch, on the device's clock. */
  timestamp: number;
}

export interface NotificationService {
  displayNotification(notification: LocalNotification): Promise<void>;
  /**
   * Makes `notifications` the complete set of triggers. One whose time has passed is displayed now
   * if its trigger is still pending.
   */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes pending triggers and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationPress(
    listener: (data: LocalNotification['data']) => void
  ): Unsubscribe;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and then on every change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareText(text: string): Promise<void>;
}

export interface HapticService {
  triggerFeedback(kind: 'success' | 'error'): void;
}

export interface BarcodeCameraProps {
  /** Receives every Interleaved 2 of 5 read, valid or not. */
  onRead: (barcode: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface DatePickerProps {
  /** A `YYYY-MM-DD` date. The picker is open for as long as it is mounted. */
  initialDate: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
  /** The picker could not open. */
  onError: () => void;
}

/** The device capabilities that an entry point hands to the app. */
export interface DeviceServices {
  /** A BCP 47 tag such as `pt-BR`. */
  locale: string;
  generateUuid(): string;
  tokenStore: SecureTokenStore;
  keyValueStore: KeyValueStore;
  authenticator: DeviceAuthenticator;
  permissions: PermissionService;
  notifications: NotificationService;
  connectivity: ConnectivityService;
  clipboard: ClipboardService;
  share: ShareService;
  haptics: HapticService;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface AppSettings {
  apiUrl: string;
  supportUrl: string;
  /** The app's page in this platform's store. */
  storeUrl: string;
}

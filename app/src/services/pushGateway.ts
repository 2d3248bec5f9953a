import {
  uuidSchema,
  type Alert,
  type AlertSchedule,
  type CreditAlert,
} from '@folego/core';
import { QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from './deviceServices';
import { queryKeys } from './queryKeys';
import { hasErrorCode } from './requestError';
import type { Session } from './session/session';

const TOKEN_STORAGE_KEY = 'pushToken';
const POLLING_INTERVAL_MS = 60_000;

const alertTargetSchema = z.object({
  kind: z.enum(['bill', 'advance', 'billPayment']),
  id: uuidSchema,
});
/** What a press on an alert opens. */
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** `timestamp` is `triggerAt` on the device's clock, in milliseconds since the epoch. */
export type TimedAlert = (Alert | CreditAlert) & { timestamp: number };

export interface PushGateway {
  /** Sends the device's token and time zone, unless the server already has them. */
  registerToken(): Promise<void>;
  /** Each message is the complete schedule, and replaces the previous one. */
  onMessage(listener: (alerts: TimedAlert[]) => void): Unsubscribe;
  onOpen(listener: (target: AlertTarget) => void): Unsubscribe;
}

/**
 * With no push vendor, messages are fetched while the app runs: on a timer, on return to the
 * foreground, on reconnection, and whenever `queryKeys.alerts` is invalidated.
 */
export function createPushGateway({
  api,
  services,
  queryClient,
}: Pick<Session, 'api' | 'services' | 'queryClient'>): PushGateway {
  const { keyValueStore, notifications, generateUuid } = services;
  let registeredTimeZone: string | null = null;

  async function registerToken() {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    if (timeZone === registeredTimeZone) return;

    const token =
      (await keyValueStore.getItem(TOKEN_STORAGE_KEY)) ?? generateUuid();
    await keyValueStore.setItem(TOKEN_STORAGE_KEY, token);
    try {
      await api.callEndpoint('setPushToken', { body: { token, timeZone } });
    } catch (error) {
      // If the server does not know timeZone, reminders keep the previous or the employer's zone.
      if (!hasErrorCode(error, 'VALIDATION_FAILED')) throw error;
    }
    registeredTimeZone = timeZone;
  }

  async function fetchSchedule() {
    await registerToken();
    const since = queryClient.getQueryData<AlertSchedule>(
      queryKeys.alerts
    )?.serverTime;
    return api.callEndpoint('getAlerts', { query: { since } });
  }

  return {
    registerToken,

    onMessage(listener) {
      const observer = new QueryObserver(queryClient, {
        queryKey: queryKeys.alerts,
        queryFn: fetchSchedule,
        refetchInterval: POLLING_INTERVAL_MS,
        // The last two deliver the cached schedule when no new one can be fetched.
        notifyOnChangeProps: [
          'data',
          'dataUpdatedAt',
          'isPaused',
          'errorUpdatedAt',
        ],
      });
      return observer.subscribe(({ data, dataUpdatedAt }) => {
        if (!data) return;
        const clockOffsetMs = dataUpdatedAt - Date.parse(data.serverTime);
        const correctionIds = data.corrections.map(({ id }) => id);
        const otherAlerts = data.alerts.filter(
          ({ id }) => !correctionIds.includes(id)
        );
        listener(
          [...otherAlerts, ...data.corrections].map((alert) => ({
            ...alert,
            timestamp: Date.parse(alert.triggerAt) + clockOffsetMs,
          }))
        );
      });
    },

    onOpen: (listener) =>
      notifications.onNotificationPress((data) => {
        const target = alertTargetSchema.safeParse(data);
        if (target.success) listener(target.data);
      }),
  };
}

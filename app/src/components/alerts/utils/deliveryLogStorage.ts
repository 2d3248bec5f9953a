import { z } from 'zod';
import type { KeyValueStore } from '../../../services/deviceServices';
import type { DeliveryLog } from './planDelivery';

const STORAGE_KEY = 'alertDeliveryLog';
const deliveryLogSchema = z.record(z.string(), z.number());

export async function readDeliveryLog(
  store: KeyValueStore
): Promise<DeliveryLog | null> {
  const json = (await store.getItem(STORAGE_KEY)) ?? 'null';
  return deliveryLogSchema.safeParse(JSON.parse(json)).data ?? null;
}

export function writeDeliveryLog(
  store: KeyValueStore,
  log: DeliveryLog
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(log));
}

import type {
  SmsGateway,
  SmsMessage,
} from '../../server/src/gateways/smsGateway';

export interface SmsGatewayStandIn extends SmsGateway {
  /** Oldest first. */
  messages: SmsMessage[];
}

export function createSmsGatewayStandIn(
  onMessage?: (message: SmsMessage) => void
): SmsGatewayStandIn {
  const messages: SmsMessage[] = [];
  return {
    messages,
    async sendSms(message) {
      messages.push(message);
      onMessage?.(message);
    },
  };
}

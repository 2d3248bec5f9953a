import { postToGateway, type GatewaySettings } from './gatewayClient';

export interface SmsMessage {
  /** In E.164. */
  phone: string;
  text: string;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

export function createHttpSmsGateway(settings: GatewaySettings): SmsGateway {
  return {
    async sendSms({ phone, text }) {
      await postToGateway(settings, { phone, text });
    },
  };
}

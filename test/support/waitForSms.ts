import { waitUntil } from './waitUntil';

/** Returns the texts sent to `phone`, once there are `messageCount` of them. */
export function waitForSms(server, phone, messageCount = 1) {
  return waitUntil(() => {
    const texts = server.smsGateway.messages
      .filter((message) => message.phone === phone)
      .map(({ text }) => text);
    return texts.length >= messageCount && texts;
  });
}

// `smsGateway` is any gateway that records its `messages`.
import { randomUUID } from 'node:crypto';
import { createHttpClient, requireSuccess } from './httpClient';

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export function createAuthClient({ url, smsGateway }) {
  const http = createHttpClient(url);
  const auth = {
    requestCode: ({ cpf, phone }) =>
      http.post('/auth/sms/request', { cpf, phone }),
    verifyCode: ({ cpf, phone }, code) =>
      http.post('/auth/sms/verify', { cpf, phone, code }),
    submitPassword: (credentials) => http.post('/auth/login', credentials),
    refreshTokens: ({ refreshToken }) =>
      http.post('/auth/refresh', { refreshToken }),
    signOut: ({ refreshToken }) => http.post('/auth/logout', { refreshToken }),
    requestAccount: ({ accessToken }) =>
      createHttpClient(url, accessToken).get('/account'),

    /** Requests a code and returns it as the SMS gateway received it. */
    async receiveCode(identity) {
      await requireSuccess(auth.requestCode(identity));
      return findLatestCode(smsGateway.messages);
    },

    /** Requests a code, and makes `attemptCount` wrong attempts at it. */
    async submitWrongCodes(identity, attemptCount) {
      const wrongCode = getWrongCode(await auth.receiveCode(identity));
      return countConcurrentOutcomes(attemptCount, () =>
        auth.verifyCode(identity, wrongCode)
      );
    },

    /** Signs in with a password, and returns the account that it opens. */
    async openAccount(credentials) {
      const tokens = await requireSuccess(auth.submitPassword(credentials));
      return requireSuccess(auth.requestAccount(tokens));
    },

    /** Returns the tokens of a complete SMS sign-in. */
    signInBySms: async (identity) =>
      requireSuccess(
        auth.verifyCode(identity, await auth.receiveCode(identity))
      ),
  };
  return auth;
}

export function findLatestCode(messages) {
  return messages.flatMap(({ text }) => text.match(/\d{6}/) ?? []).at(-1);
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Sends `requestCount` requests at once, and counts the responses by error code or else by status. */
export async function countConcurrentOutcomes(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index))
  );
  const counts = {};
  for (const { body, status } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

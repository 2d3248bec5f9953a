/** Returns the sign-in code in the text of an SMS, if it has one. */
export function findSmsCode(text: string): string | undefined {
  return /\b\d{6}\b/.exec(text)?.[0];
}

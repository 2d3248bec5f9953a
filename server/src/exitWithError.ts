/** Reports a failed start. A refused connection to several addresses has an empty message. */
export function exitWithError(error: Error): never {
  console.error(error.message || error);
  process.exit(1);
}

/** Runs `command` and exits. A failure prints its message without a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().then(
    () => process.exit(0),
    (error: NodeJS.ErrnoException) => {
      console.error(error.message || error);
      if (error.code === 'EADDRINUSE')
        console.error('Stop the other process, or set PORT to a free port.');
      process.exit(1);
    }
  );
}

/** The listeners stay, because npm forwards the signal that the terminal has already sent. */
export function waitForTerminationSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

import { formatCpf, formatPhone } from '@folego/core';
import { DATABASE_URL } from '../database';
import { exitIfDatabaseUnusable } from '../databaseCheck';
import { prepareDemoDatabase } from '../server/demoDatabase';
import { startDevServer, type RunningService } from '../server/devServer';
import { PORT } from '../settings';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

/** Starts the dev server with the settings of the environment. */
export async function startDemoServer(): Promise<RunningService> {
  await exitIfDatabaseUnusable();
  await prepareDemoDatabase(DATABASE_URL);
  return startDevServer({
    databaseUrl: DATABASE_URL,
    port: PORT,
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
  });
}

export function printTestLogins(): void {
  console.log(
    `\nTest logins (password: ${TEST_PASSWORD}; SMS codes are printed here)\n`
  );
  for (const { cpf, phone, email, description } of Object.values(TEST_LOGINS)) {
    console.log(
      `  ${formatCpf(cpf)}  ${formatPhone(phone)}  ${email.padEnd(18)}  ${description}`
    );
  }
  console.log();
}

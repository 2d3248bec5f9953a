import { runCommand, waitForTerminationSignal } from './lifecycle';
import { printTestLogins, startDemoServer } from './startDemo';

runCommand(async () => {
  const server = await startDemoServer();
  const terminationSignal = waitForTerminationSignal();
  printTestLogins();
  console.log(`  API  ${server.url}\n`);
  await terminationSignal;
  await server.stop();
});

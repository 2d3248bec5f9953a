import { startPreview } from '../preview/startPreview';
import { runCommand, waitForTerminationSignal } from './lifecycle';
import { printTestLogins, startDemoServer } from './startDemo';
import { startMetro } from './startMetro';

const PREVIEW_PORT = 5173;

runCommand(async () => {
  const server = await startDemoServer();
  const preview = await startPreview({
    apiUrl: server.url,
    port: PREVIEW_PORT,
  });
  const terminationSignal = waitForTerminationSignal();
  const metro = await startMetro();

  printTestLogins();
  console.log(`  Preview  ${preview.url}`);
  console.log(`  API      ${server.url}\n`);

  await terminationSignal;
  await Promise.all([metro.exit, preview.stop(), server.stop()]);
});

import { concurrently } from 'concurrently';
import { startPreview } from '../preview/startPreview';
import { runCommand, waitForTerminationSignal } from './lifecycle';
import { printTestLogins, startDemoServer } from './startDemo';

const PREVIEW_PORT = 5173;

runCommand(async () => {
  const server = await startDemoServer();
  const preview = await startPreview({
    apiUrl: server.url,
    port: PREVIEW_PORT,
  });
  const terminationSignal = waitForTerminationSignal();
  // concurrently passes a termination signal on to Metro's whole process tree.
  const metroExit = concurrently([
    { name: 'metro', command: 'npm run --silent dev:metro' },
  ]).result.catch(() =>
    console.log('Metro has stopped. Only the phone app needs it.')
  );

  printTestLogins();
  console.log(`  Preview  ${preview.url}`);
  console.log(`  API      ${server.url}`);
  console.log('  Metro    http://localhost:8081\n');

  await terminationSignal;
  await Promise.all([metroExit, preview.stop(), server.stop()]);
});

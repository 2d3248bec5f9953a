import { exitWithError } from './exitWithError';
import { runServer } from './runServer';

runServer(process.env, { getTime: () => new Date() }).catch(exitWithError);

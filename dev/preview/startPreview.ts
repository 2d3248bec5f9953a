import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { RunningService } from '../server/devServer';
import { buildLoopbackUrl, LOOPBACK_HOST } from '../settings';

/** `.web.js` selects the libraries' own browser builds. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

interface PreviewOptions {
  apiUrl: string;
  /** If it is taken, the next free port is used. */
  port: number;
  reloadsOnChange?: boolean;
}

/** Serves the panel at `/`, the app alone at `/phone.html`, and `apiUrl` under `/api`. */
export async function startPreview({
  apiUrl,
  port,
  reloadsOnChange = true,
}: PreviewOptions): Promise<RunningService> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: false,
    root: __dirname,
    cacheDir: path.join(__dirname, '../../node_modules/.vite'),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
      },
    },
    server: {
      host: LOOPBACK_HOST,
      port,
      watch: reloadsOnChange ? {} : null,
      proxy: {
        '/api/': { target: apiUrl, rewrite: (url) => url.replace('/api', '') },
      },
    },
  });
  await server.listen();
  const address = server.httpServer?.address() as AddressInfo;
  return {
    url: buildLoopbackUrl(address.port),
    stop: () => server.close(),
  };
}

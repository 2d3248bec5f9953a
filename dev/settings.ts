export const LOOPBACK_HOST = '127.0.0.1';
export const PORT = Number(process.env.PORT || 3000);
export const PROVIDER_API_KEY =
  process.env.PROVIDER_API_KEY || 'dev-provider-key';

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

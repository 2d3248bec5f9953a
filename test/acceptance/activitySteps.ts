import { renderApp } from '../support/renderApp';
import { openTab } from './advanceSteps';

export async function openActivity(server, { tokens }) {
  const app = await renderApp(server, { tokens });
  await openTab('Extrato');
  return app;
}

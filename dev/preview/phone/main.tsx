import { createRoot } from 'react-dom/client';
import { App } from '../../../app/src/App';
import { readDeviceSettings } from '../deviceSettings';
import { createBrowserDevice } from './browserDevice';

const SETTINGS = {
  apiUrl: '/api',
  supportUrl: 'mailto:suporte@example.com',
  storeUrl: 'https://store.example.com/folego',
};

window.device = createBrowserDevice(readDeviceSettings());

createRoot(document.getElementById('root')!).render(
  <App services={window.device.services} settings={SETTINGS} />
);

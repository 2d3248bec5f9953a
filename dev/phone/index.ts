import { registerApp } from '../../app/src/services/native/registerApp';

// localhost is the computer: directly in the iOS simulator, and through
// `adb reverse` on Android.
registerApp({
  apiUrl: 'http://localhost:3000',
  supportUrl: 'mailto:suporte@example.com',
  storeUrl: 'https://store.example.com/folego',
});

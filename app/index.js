import { Platform } from 'react-native';
import Config from 'react-native-config';
import { registerApp } from './src/services/native/registerApp';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=br.com.folego';

// Release builds validate Config with scripts/checkReleaseSettings.js.
registerApp({
  apiUrl: Config.API_URL,
  supportUrl: Config.SUPPORT_URL,
  storeUrl: Platform.OS === 'ios' ? Config.APP_STORE_URL : PLAY_STORE_URL,
});

import Config from 'react-native-config';
import { registerApp } from './src/services/native/registerApp';

// Release builds validate both values with scripts/checkReleaseSettings.js.
registerApp({ apiUrl: Config.API_URL, supportUrl: Config.SUPPORT_URL });

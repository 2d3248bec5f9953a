import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../deviceServices';

export const clipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: async (text) => Clipboard.setString(text),
};

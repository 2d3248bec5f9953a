import Share from 'react-native-share';
import type { ShareService } from '../deviceServices';

export const share: ShareService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};

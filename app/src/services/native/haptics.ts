import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticService } from '../deviceServices';

export const haptics: HapticService = {
  triggerFeedback(kind) {
    HapticFeedback.trigger(
      kind === 'success' ? 'notificationSuccess' : 'notificationError'
    );
  },
};

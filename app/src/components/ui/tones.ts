import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TONES = {
  neutral: { color: 'secondaryText', icon: Info },
  info: { color: 'accent', icon: Info },
  success: { color: 'success', icon: CircleCheck },
  warning: { color: 'warning', icon: TriangleAlert },
  error: { color: 'error', icon: CircleAlert },
} as const;
export type Tone = keyof typeof TONES;

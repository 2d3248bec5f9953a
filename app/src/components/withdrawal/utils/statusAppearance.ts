import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';

export const STATUS_APPEARANCE = {
  processing: { tone: 'warning', icon: Clock },
  paid: { tone: 'success', icon: CircleCheck },
  repaid: { tone: 'info', icon: CheckCheck },
  failed: { tone: 'error', icon: CircleX },
} as const;

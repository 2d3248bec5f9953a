import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const STATUS_APPEARANCE = {
  processing: { tone: 'warning', icon: Clock },
  paid: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'error', icon: CircleX },
  returned: { tone: 'error', icon: Undo2 },
} as const;

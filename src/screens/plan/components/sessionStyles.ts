import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';

/** The icon and colour of each state but `planned`. */
export const STATE_STYLES = {
  done: {icon: Check, color: 'good'},
  missed: {icon: X, color: 'caution'},
  paused: {icon: Pause, color: 'muted'},
  unread: {icon: History, color: 'muted'},
} as const;

import type { Priority, Status } from '@janitorial/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tint } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';

export interface Look {
  icon: Glyph;
  tint: Tint;
}

export const STATUS_LOOKS: Record<Status, Look> = {
  open: { icon: CircleDot, tint: 'violet' },
  accepted: { icon: UserCheck, tint: 'indigo' },
  planned: { icon: CalendarCheck, tint: 'blue' },
  in_progress: { icon: Wrench, tint: 'amber' },
  on_hold: { icon: CirclePause, tint: 'soft' },
  done: { icon: CircleCheck, tint: 'green' },
  cancelled: { icon: CircleX, tint: 'red' },
};

export const PRIORITY_ICONS: Record<Priority, Glyph> = {
  low: ArrowDown,
  normal: Equal,
  urgent: Flag,
};

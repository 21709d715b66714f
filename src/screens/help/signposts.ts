import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { TopicId } from '../../i18n/guides';

interface Signpost {
  icon: LucideIcon;
  related: TopicId[];
}

export const signposts: Record<TopicId, Signpost> = {
  'set-up': { icon: Rocket, related: ['staff', 'forms', 'locations'] },
  staff: { icon: Users, related: ['import-staff', 'leavers'] },
  'import-staff': { icon: FileUp, related: ['staff', 'leavers'] },
  leavers: { icon: UserX, related: ['staff'] },
  locations: { icon: MapPin, related: ['forms', 'retention'] },
  forms: { icon: ListChecks, related: ['scan-card', 'fill-ahead'] },
  dashboard: { icon: LayoutDashboard, related: ['log', 'answer'] },
  export: { icon: Download, related: ['log', 'audit'] },
  delete: { icon: Trash, related: ['retention', 'audit'] },
  watchlist: { icon: ShieldAlert, related: ['waiting', 'audit'] },
  audit: { icon: ScrollText, related: ['export', 'watchlist'] },
  retention: { icon: CalendarX, related: ['delete', 'export'] },
  'walk-in': { icon: UserPlus, related: ['scan-card', 'waiting', 'badges'] },
  'scan-card': { icon: IdCard, related: ['walk-in', 'forms'] },
  waiting: { icon: Hourglass, related: ['walk-in', 'alerts'] },
  'scan-qr': { icon: ScanQrCode, related: ['badges', 'checkout'] },
  badges: { icon: Printer, related: ['checkout'] },
  checkout: { icon: LogOut, related: ['log', 'roll-call'] },
  log: { icon: BookOpenText, related: ['export', 'delete'] },
  answer: { icon: UserCheck, related: ['alerts', 'away'] },
  alerts: { icon: Bell, related: ['answer', 'account'] },
  invite: {
    icon: Mail,
    related: ['change-invite', 'groups', 'series', 'fill-ahead'],
  },
  'change-invite': { icon: CalendarClock, related: ['invite', 'series'] },
  groups: { icon: UsersRound, related: ['invite', 'series'] },
  series: { icon: Repeat, related: ['change-invite', 'groups'] },
  'fill-ahead': { icon: ClipboardPen, related: ['invite', 'forms'] },
  away: { icon: Plane, related: ['answer'] },
  'roll-call': { icon: Siren, related: ['offline', 'staff'] },
  offline: { icon: CloudOff, related: ['roll-call'] },
  account: { icon: CircleUser, related: ['alerts', 'away'] },
};

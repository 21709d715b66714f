import type { Role } from '@anteroom/contract';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { RouteEntry, RouteName } from '../types/routes';

/** The stack's route that holds the tabs. */
export const TABS = 'Tabs';

export const tabIcons = {
  Dashboard: LayoutDashboard,
  Log: BookOpenText,
  Desk: ConciergeBell,
  MyVisits: CalendarCheck,
  Manage: SlidersHorizontal,
  Settings,
} satisfies Partial<Record<RouteName, LucideIcon>>;

export type TabName = keyof typeof tabIcons;

/** Where the tabs stand in the side rail, above what the areas add. */
export const tabMenus: Partial<Record<RouteName, RouteEntry['menu']>> = {
  Dashboard: { icon: tabIcons.Dashboard, order: 10 },
  Log: { icon: tabIcons.Log, order: 20 },
  Desk: { icon: tabIcons.Desk, order: 30 },
  MyVisits: { icon: tabIcons.MyVisits, order: 40 },
};

interface Bar {
  /** From left to right. The first is where the role starts. */
  tabs: TabName[];
  action: { name: 'PreRegister' | 'ScanQr'; icon: LucideIcon };
}

export const bars: Record<Role, Bar> = {
  admin: {
    tabs: ['Dashboard', 'Log', 'Desk', 'Manage'],
    action: { name: 'PreRegister', icon: Plus },
  },
  receptionist: {
    tabs: ['Desk', 'Log', 'MyVisits', 'Settings'],
    action: { name: 'ScanQr', icon: ScanQrCode },
  },
  host: {
    tabs: ['MyVisits', 'Settings'],
    action: { name: 'PreRegister', icon: Plus },
  },
};

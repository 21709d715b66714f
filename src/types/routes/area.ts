import type { Role } from '@anteroom/contract';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './params';

/** Who is looking: someone not yet in an organisation, or a role in one. */
export type Audience = 'signedOut' | 'noOrganisation' | Role;

interface Route<Name extends RouteName> {
  name: Name;
  /** The address under `/app/` and `anteroom://app/`, such as `visits/:id`. */
  path: string;
  /** Names the browser tab and the menu entry. */
  title: ParseKeys;
  roles: readonly Audience[];
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
  /** Lists the screen in the side rail and, unless it is a tab, in Manage. */
  menu?: { icon: LucideIcon; order: number };
}

export type RouteEntry = { [Name in RouteName]: Route<Name> }[RouteName];

export interface Area {
  routes: readonly RouteEntry[];
  /** Mounted above every screen of someone who is in an organisation. */
  overlays?: readonly (() => Promise<ComponentType>)[];
}

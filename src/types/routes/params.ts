import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthParams } from './auth';
import type { DeskParams } from './desk';
import type { GroupsParams } from './groups';
import type { HelpParams } from './help';
import type { HostParams } from './host';
import type { ImportsParams } from './imports';
import type { InvitesParams } from './invites';
import type { LedgerParams } from './ledger';
import type { ManageParams } from './manage';
import type { RollCallParams } from './rollCall';
import type { SecurityParams } from './security';
import type { SettingsParams } from './settings';

/** Every screen by name, tab or not: the navigator finds where it lives. */
type RouteParams = AuthParams &
  DeskParams &
  GroupsParams &
  HelpParams &
  HostParams &
  ImportsParams &
  InvitesParams &
  LedgerParams &
  ManageParams &
  RollCallParams &
  SecurityParams &
  SettingsParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

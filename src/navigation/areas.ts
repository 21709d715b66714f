import { authArea } from '../screens/auth';
import { deskArea } from '../screens/desk';
import { groupsArea } from '../screens/groups';
import { helpArea } from '../screens/help';
import { hostArea } from '../screens/host';
import { importsArea } from '../screens/imports';
import { invitesArea } from '../screens/invites';
import { ledgerArea } from '../screens/ledger';
import { manageArea } from '../screens/manage';
import { rollCallArea } from '../screens/rollCall';
import { securityArea } from '../screens/security';
import { settingsArea } from '../screens/settings';

const areas = [
  authArea,
  settingsArea,
  helpArea,
  manageArea,
  deskArea,
  hostArea,
  invitesArea,
  ledgerArea,
  rollCallArea,
  securityArea,
  importsArea,
  groupsArea,
];

export const routes = areas.flatMap(area => area.routes);

export const overlays = areas.flatMap(area => area.overlays ?? []);

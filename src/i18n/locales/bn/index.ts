import auth from './auth.json';
import common from './common.json';
import desk from './desk.json';
import groups from './groups.json';
import help from './help.json';
import host from './host.json';
import imports from './imports.json';
import invites from './invites.json';
import ledger from './ledger.json';
import manage from './manage.json';
import rollCall from './rollCall.json';
import scan from './scan.json';
import security from './security.json';
import settings from './settings.json';

export const texts = {
  common,
  auth,
  settings,
  help,
  manage,
  desk,
  host,
  invites,
  ledger,
  scan,
  rollCall,
  security,
  imports,
  groups,
};

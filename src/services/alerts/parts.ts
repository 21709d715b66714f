import type { Device } from '../../device';
import type { Api } from '../api';
import type { Live } from '../live';
import type { Session } from '../session';

export interface AlertParts {
  device: Device;
  api: Api;
  session: Session;
  live: Live;
}

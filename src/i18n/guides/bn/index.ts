import { admin } from './admin';
import { everyone } from './everyone';
import { host } from './host';
import { receptionist } from './receptionist';
import { security } from './security';

export const guides = { admin, security, receptionist, host, everyone };

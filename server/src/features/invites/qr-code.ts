import { inviteCode } from '@anteroom/contract';
import QRCode from 'qrcode';

// Its own white margin, so that it still reads on a dark page.
const QUIET_ZONE = { margin: 4 };

export const qrPng = (token: string) =>
  QRCode.toBuffer(inviteCode(token), { ...QUIET_ZONE, scale: 12 });

export const qrSvg = (token: string) =>
  QRCode.toString(inviteCode(token), { ...QUIET_ZONE, type: 'svg' });

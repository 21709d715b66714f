import { inviteCode } from '@anteroom/contract';
import QRCode from 'qrcode';

// Its own white margin, so that it still reads on a dark page.
const QUIET_ZONE = { margin: 4 };

// The encoder would else try all five PNG filters on each line, which was most of an invitation's cost.
const QUICK_PNG = { filterType: 2, deflateLevel: 1 };

export const qrPng = (token: string) =>
  QRCode.toBuffer(inviteCode(token), {
    ...QUIET_ZONE,
    scale: 12,
    rendererOpts: QUICK_PNG,
  });

export const qrSvg = (token: string) =>
  QRCode.toString(inviteCode(token), { ...QUIET_ZONE, type: 'svg' });

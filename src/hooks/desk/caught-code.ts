import { createWatched } from '../../utils/signal';

/** A code on its way to Scan QR. It admits a guest, so it stays out of the address. */
export const caughtCode = createWatched<string | null>(null);

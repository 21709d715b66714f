/** What an invitation's QR code holds. */
export const inviteCode = (token: string) => `vms:${token}`;

/** The token in a scanned text, or null if that is no invitation's code. */
export const tokenInCode = (code: string) =>
  /^vms:([A-Za-z\d]{32})$/.exec(code)?.[1] ?? null;

export const inviteCode = (token: string) => `vms:${token}`;

/** A badge names its visit and is no secret: it can offer a checkout, and never lets anyone in. */
export const badgeCode = (visitId: string) => `vms-badge:${visitId}`;

const INVITE = /^vms:([A-Za-z\d]{32})$/;
const BADGE = /^vms-badge:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** What a scanned text stands for, or null if it is none of ours. */
export function readCode(code: string) {
  const token = INVITE.exec(code.trim())?.[1];
  if (token) return { kind: 'invite', token } as const;
  const visitId = BADGE.exec(code.trim())?.[1];
  return visitId ? ({ kind: 'badge', visitId } as const) : null;
}

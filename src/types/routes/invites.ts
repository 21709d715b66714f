export type InvitesParams = {
  ScanQr: undefined;
  PreRegister: { fromVisitId?: string } | undefined;
  InviteDetail: { id: string };
};

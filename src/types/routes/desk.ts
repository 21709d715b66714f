export type DeskParams = {
  Desk: undefined;
  WalkIn: { fromVisitId?: string } | undefined;
  Waiting: { id: string };
  MissingDetails: { id: string };
  CheckOut: undefined;
};

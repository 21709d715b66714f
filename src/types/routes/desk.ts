export type DeskParams = {
  Desk: undefined;
  WalkIn: { fromVisitId?: string } | undefined;
  Waiting: { id: string };
  MissingDetails: { id: string };
  CorrectVisit: { id: string };
  CheckOut: undefined;
};

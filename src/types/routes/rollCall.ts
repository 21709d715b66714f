export type RollCallParams = {
  RollCalls: undefined;
  RollCall: { id: string };
  RollCallGuests: undefined;
};

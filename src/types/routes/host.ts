export type HostParams = {
  MyVisits: undefined;
};

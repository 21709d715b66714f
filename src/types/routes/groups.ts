export type GroupsParams = {
  Group: { id: string };
};

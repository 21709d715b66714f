export type ManageParams = {
  Manage: undefined;
  Staff: undefined;
  Locations: undefined;
  FormBuilder: { locationId?: string } | undefined;
};

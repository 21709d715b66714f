export type ManageParams = {
  Manage: undefined;
  Staff: undefined;
  InviteStaff: undefined;
  StaffMember: { id: string };
  EditStaff: { id: string };
  Locations: undefined;
  NewLocation: undefined;
  EditLocation: { id: string };
  FormBuilder: { locationId?: string } | undefined;
};

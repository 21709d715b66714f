import { ADMINS } from '@anteroom/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { Area } from '../../types/routes';

export const manageArea: Area = {
  routes: [
    {
      name: 'Manage',
      path: 'manage',
      title: 'common.tabs.Manage',
      roles: ADMINS,
      load: async () => (await import('./ManageScreen')).ManageScreen,
    },
    {
      name: 'Staff',
      path: 'staff',
      title: 'manage.staff.title',
      roles: ADMINS,
      menu: { icon: Users, order: 50 },
      load: async () => (await import('./staff/StaffScreen')).StaffScreen,
    },
    {
      name: 'InviteStaff',
      path: 'staff/invite',
      title: 'manage.staff.invite',
      roles: ADMINS,
      load: async () =>
        (await import('./staff/InviteStaffScreen')).InviteStaffScreen,
    },
    {
      name: 'StaffMember',
      path: 'staff/:id',
      title: 'manage.member.title',
      roles: ADMINS,
      load: async () =>
        (await import('./staff/StaffMemberScreen')).StaffMemberScreen,
    },
    {
      name: 'EditStaff',
      path: 'staff/:id/edit',
      title: 'manage.member.edit',
      roles: ADMINS,
      load: async () =>
        (await import('./staff/EditStaffScreen')).EditStaffScreen,
    },
    {
      name: 'Locations',
      path: 'locations',
      title: 'manage.locations.title',
      roles: ADMINS,
      menu: { icon: MapPin, order: 51 },
      load: async () =>
        (await import('./locations/LocationsScreen')).LocationsScreen,
    },
    {
      name: 'NewLocation',
      path: 'locations/new',
      title: 'manage.locations.add',
      roles: ADMINS,
      load: async () =>
        (await import('./locations/NewLocationScreen')).NewLocationScreen,
    },
    {
      name: 'EditLocation',
      path: 'locations/:id',
      title: 'manage.locations.edit',
      roles: ADMINS,
      load: async () =>
        (await import('./locations/EditLocationScreen')).EditLocationScreen,
    },
    {
      name: 'FormBuilder',
      path: 'form-builder',
      title: 'manage.form.title',
      roles: ADMINS,
      menu: { icon: ListChecks, order: 52 },
      load: async () =>
        (await import('./form-builder/FormBuilderScreen')).FormBuilderScreen,
    },
  ],
};

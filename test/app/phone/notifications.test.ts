import './native-modules';
import notifee from '@notifee/react-native';
import { notifications } from '../../../src/device/phone/notifee';

test("a notice leaves the buttons of a waiting visitor's notification as they were", async () => {
  const buttons = [
    { id: 'accept', title: 'Accept', destructive: false },
    { id: 'reject', title: 'Reject', destructive: true },
  ];
  // iOS reports this of a plain button, though notifee's types rule it out.
  const noInput: object = { input: false };
  jest.mocked(notifee.getNotificationCategories).mockResolvedValue([
    {
      id: 'alert.accept.reject',
      actions: buttons.map(button => ({ ...button, ...noInput })),
    },
  ]);

  await notifications.show({
    id: 'visit',
    visitId: 'visit',
    kind: 'arrived',
    title: 'Amara has arrived',
    body: 'Head office',
    channel: { urgent: false, name: 'Notices' },
    actions: [],
  });

  expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
    { id: 'alert.accept.reject', actions: buttons },
    { id: 'alert', actions: [] },
  ]);
});

import {
  defaultWindow,
  endpoints,
  occasionSchema,
  type Location,
  type Visit,
} from '@anteroom/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { useAction } from '../../../hooks/api';
import { useSchemaForm } from '../../../hooks/forms';
import { useDevice } from '../../../hooks/services';
import { useLocations, usePreferences, useUser } from '../../../hooks/session';
import { scheduleOf, startingValues, type InviteValues } from './invite-values';
import { useGuestList } from './useGuestList';
import { useScheduleCheck } from './useScheduleCheck';

// The form holds a repeat in a shape of its own, which `checkSchedule` judges.
const ONE_GUEST = v.omit(endpoints.createInvite.body, ['repeat']);
const GROUP = v.omit(occasionSchema, ['repeat']);

export function useInviteForm(firstLocation: Location, earlier?: Visit) {
  const navigation = useNavigation();
  const user = useUser();
  const { language } = usePreferences();
  const { random } = useDevice();
  const locations = useLocations();
  const [isGroup, setGroup] = useState(false);
  const list = useGuestList();
  const [initialValues] = useState(() =>
    startingValues(user, language, firstLocation, earlier),
  );
  const createInvite = useAction('createInvite');
  const createGroup = useAction('createGroup');
  const checkSchedule = useScheduleCheck(isGroup ? list.guests.length : 1);
  const attempt = useRef({ request: '', idempotencyKey: '' });
  const suggested = useRef(
    initialValues.date + initialValues.start + initialValues.end,
  );

  const locationOf = (id: string) =>
    locations.all.find(each => each.id === id) ?? firstLocation;
  const slotsOf = (values: InviteValues) =>
    checkSchedule(scheduleOf(values), locationOf(values.location_id).timezone);

  /** The same request sent again, after a timeout say, invites no one twice. */
  function once<Body>(body: Body) {
    const request = JSON.stringify(body);
    if (attempt.current.request !== request) {
      attempt.current = { request, idempotencyKey: random.uuid() };
    }
    return {
      body,
      options: { idempotencyKey: attempt.current.idempotencyKey },
    };
  }

  const form = useSchemaForm({
    schema: isGroup ? GROUP : ONE_GUEST,
    initialValues,
    validate: values => ({
      ...slotsOf(values).problems,
      ...(isGroup && list.problem && { guests: list.problem }),
      ...(!values.host && { host: 'required' }),
    }),
    async onSubmit(checked, values) {
      const occasion = {
        ...checked,
        ...scheduleOf(values),
        host_id: values.host?.id,
      };
      const { id, group_id } = await (isGroup
        ? createGroup.mutateAsync(once({ ...occasion, guests: list.guests }))
        : createInvite.mutateAsync(
            once({ ...occasion, visitor: values.visitor }),
          ));
      if (!navigation.isFocused()) return;
      navigation.dispatch(
        group_id
          ? StackActions.replace('Group', { id: group_id })
          : StackActions.replace('InviteDetail', { id }),
      );
    },
  });

  /** A window that was left as suggested follows the location's clock. */
  function chooseLocation(location_id: string) {
    const { date, start, end } = form.values;
    const there = defaultWindow(new Date(), locationOf(location_id).timezone);
    const isUntouched = suggested.current === date + start + end;
    suggested.current = there.date + there.start + there.end;
    void form.setValues({
      ...form.values,
      ...(isUntouched && there),
      location_id,
    });
  }

  return {
    form,
    location: locationOf(form.values.location_id),
    chooseLocation,
    dates: slotsOf(form.values).value?.length ?? 0,
    isGroup,
    setGroup,
    list,
  };
}

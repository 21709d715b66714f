import {
  defaultWindow,
  endpoints,
  occasionSchema,
  type Location,
  type Visit,
} from '@anteroom/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAction, useSendOnce, type Attempt } from '../../../hooks/api';
import { useSchemaForm } from '../../../hooks/forms';
import { useLocations, usePreferences, useUser } from '../../../hooks/session';
import { useToast } from '../../../hooks/toast';
import { scheduleOf, startingValues, type InviteValues } from './invite-values';
import { useGuestList } from './useGuestList';
import { useScheduleCheck } from './useScheduleCheck';

// The form holds a repeat in a shape of its own, which `checkSchedule` judges.
const ONE_GUEST = v.omit(endpoints.createInvite.body, ['repeat']);
const GROUP = v.omit(occasionSchema, ['repeat']);

export function useInviteForm(firstLocation: Location, earlier?: Visit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { language } = usePreferences();
  const toast = useToast();
  const locations = useLocations();
  const [isGroup, setGroup] = useState(false);
  const list = useGuestList();
  const [initialValues] = useState(() =>
    startingValues(user, language, firstLocation, earlier),
  );
  const createInvite = useAction('createInvite');
  const createGroup = useAction('createGroup');
  const checkSchedule = useScheduleCheck(isGroup ? list.guests.length : 1);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const sendOnce = useSendOnce(setAttempt);
  const suggested = useRef(
    initialValues.date + initialValues.start + initialValues.end,
  );

  const locationOf = (id: string) =>
    locations.all.find(each => each.id === id) ?? firstLocation;
  const slotsOf = (values: InviteValues) =>
    checkSchedule(scheduleOf(values), locationOf(values.location_id).timezone);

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
      const { reply, rivals } = await (isGroup
        ? sendOnce(
            attempt,
            { ...occasion, guests: list.guests },
            createGroup.mutateAsync,
          )
        : sendOnce(
            attempt,
            { ...occasion, visitor: values.visitor },
            createInvite.mutateAsync,
          ));
      setAttempt(null);
      // An invitation can't take every kind of edit, so the form stays behind it.
      const mayLackEdits = rivals.length > 0;
      if (mayLackEdits) toast(t('invites.form.editsKept'), { tone: 'danger' });
      if (!navigation.isFocused()) return;
      const open = mayLackEdits ? StackActions.push : StackActions.replace;
      navigation.dispatch(
        reply.group_id
          ? open('Group', { id: reply.group_id })
          : open('InviteDetail', { id: reply.id }),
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

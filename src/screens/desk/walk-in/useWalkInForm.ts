import { check, endpoints, type FormField } from '@anteroom/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { entryFor, useEntryForm } from '../../../components/visitor-form';
import { useAction } from '../../../hooks/api';
import { useDevice } from '../../../hooks/services';
import type { WalkInValues } from './walk-in-values';

export interface WalkInOptions {
  locationId: string;
  fields: FormField[];
  /** The form before anything is typed: blank, or filled from an earlier visit. */
  untouched: WalkInValues;
  draft: WalkInValues | undefined;
  keepDraft: (values?: WalkInValues) => void;
}

export function useWalkInForm({
  locationId,
  fields,
  untouched,
  draft,
  keepDraft,
}: WalkInOptions) {
  const navigation = useNavigation();
  const { random } = useDevice();
  const register = useAction('registerWalkIn');
  const isOver = useRef(false);

  function bodyOf(values: WalkInValues) {
    const { visitor, answers } = entryFor(fields, values);
    return {
      location_id: locationId,
      host_id: values.host?.id ?? '',
      purpose: values.purpose,
      visitor: { ...visitor, full_name: values.visitor.full_name },
      answers,
      returning_visit_id: values.earlier?.id,
    };
  }

  function dropDraft() {
    isOver.current = true;
    keepDraft();
  }

  const form = useEntryForm({
    fields,
    initialValues: draft ?? untouched,
    validate: values =>
      check(endpoints.registerWalkIn.body, bodyOf(values)).problems,
    async onSubmit(values): Promise<void> {
      const body = bodyOf(values);
      const request = JSON.stringify(body);
      const key =
        values.attempt?.request === request
          ? values.attempt.key
          : random.uuid();
      form.setValue('attempt', { key, request });
      const { id } = await register.mutateAsync({
        body,
        options: { idempotencyKey: key },
      });
      dropDraft();
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Waiting', { id }));
      }
    },
  });

  const { values } = form;
  const isUntouched = JSON.stringify(values) === JSON.stringify(untouched);
  useEffect(() => {
    if (!isOver.current) {
      keepDraft(isUntouched ? undefined : values);
    }
  }, [isUntouched, keepDraft, values]);

  function abandon() {
    dropDraft();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { form, abandon };
}

import {
  check,
  endpoints,
  type FormField,
  type Visit,
} from '@anteroom/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { entryFor, useEntryForm } from '../../../components/visitor-form';
import { useAction, useSendOnce } from '../../../hooks/api';
import { useToast } from '../../../hooks/toast';
import { failedWith } from '../../../services/api';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const register = useAction('registerWalkIn');
  const correct = useAction('correctVisit');
  const changeHost = useAction('changeHost');
  const sendOnce = useSendOnce(attempt => {
    const name = form.values.visitor.full_name;
    form.setValue('attempt', { ...attempt, locationId, name });
  });
  const isOver = useRef(false);

  function bodyOf(values: WalkInValues) {
    const { visitor, ...entry } = entryFor(fields, values);
    return {
      ...entry,
      location_id: locationId,
      host_id: values.host?.id ?? '',
      purpose: values.purpose,
      visitor: { ...visitor, full_name: values.visitor.full_name },
      returning_visit_id: values.earlier?.id,
    };
  }

  type Body = ReturnType<typeof bodyOf>;

  /** The tries that this one repeats. A resumed form with another name typed over it is the next visitor's. */
  function earlierTries({ attempt, visitor }: WalkInValues) {
    if (attempt?.locationId !== locationId) return null;
    const isResumed = attempt.key === draft?.attempt?.key;
    return isResumed && attempt.name !== visitor.full_name ? null : attempt;
  }

  /** Brings a visit that an earlier try made up to date. False if it can't be changed any more. */
  async function applyEdits(visit: Visit, body: Body, rivals: Body[]) {
    const wasAskedOtherwise = rivals.some(
      ({ visitor, host_id }) =>
        visitor.full_name !== body.visitor.full_name ||
        host_id !== body.host_id,
    );
    // A decision holds only for the person, and by the host, that it was asked of.
    if (wasAskedOtherwise && visit.status !== 'pending') return false;

    const params = { id: visit.id };
    const entryOf = ({ visitor, answers, signed_texts, purpose }: Body) => ({
      visitor,
      answers,
      signed_texts,
      purpose,
    });
    const entry = JSON.stringify(entryOf(body));
    try {
      if (rivals.some(rival => JSON.stringify(entryOf(rival)) !== entry)) {
        await correct.mutateAsync({ params, body: entryOf(body) });
      }
      const { host_id } = body;
      if (rivals.length > 0 && visit.host_id !== host_id) {
        await changeHost.mutateAsync({ params, body: { host_id } });
      }
      return true;
    } catch (error) {
      if (
        failedWith(error, 'already_handled', 'wrong_status', 'held', 'own_host')
      ) {
        return false;
      }
      throw error;
    }
  }

  function finish(leftOver?: WalkInValues) {
    isOver.current = true;
    keepDraft(leftOver);
  }

  const form = useEntryForm({
    fields,
    initialValues: draft ?? untouched,
    validate: values =>
      check(endpoints.registerWalkIn.body, bodyOf(values)).problems,
    async onSubmit(values): Promise<void> {
      const body = bodyOf(values);
      const { reply: visit, rivals } = await sendOnce(
        earlierTries(values),
        body,
        register.mutateAsync,
      );
      if (await applyEdits(visit, body, rivals)) {
        finish();
      } else {
        finish({ ...values, attempt: null });
        toast(t('desk.walkIn.editsKept'), { tone: 'danger' });
      }
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Waiting', { id: visit.id }));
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
    finish();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { form, abandon };
}

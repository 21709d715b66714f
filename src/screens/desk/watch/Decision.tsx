import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useVisitWords } from '../../../components/visits';
import { useWatchedVisit } from '../../../hooks/desk';
import { useUser } from '../../../hooks/session';
import { useToast } from '../../../hooks/toast';
import { rejectionHeard } from '../../../redux';

interface DecisionProps {
  id: string;
  onDone: (id: string) => void;
}

/** Announces how a wait ended, once. */
export function Decision({ id, onDone }: DecisionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const dispatch = useDispatch();
  const toast = useToast();
  const user = useUser();
  const words = useVisitWords();
  const visit = useWatchedVisit(id).data;
  const announced = useRef(false);

  useEffect(() => {
    if (!visit || visit.status === 'pending' || announced.current) {
      return;
    }
    announced.current = true;
    onDone(id);

    const screen = container?.getCurrentRoute();
    const { id: openId }: { id?: string } = screen?.params ?? {};
    const isAtDesk =
      user.role === 'receptionist' ||
      visit.created_by === user.id ||
      screen?.name === 'Desk';
    const decision = visit.events.find(({ type }) =>
      ['accepted', 'rejected', 'refused'].includes(type),
    );
    if (
      !isAtDesk ||
      !decision ||
      decision.actor_id === user.id ||
      openId === id
    ) {
      return;
    }

    const isRejected = visit.status === 'rejected';
    if (isRejected) {
      dispatch(rejectionHeard(id));
    }
    toast(
      t(isRejected ? 'desk.decision.rejected' : 'desk.decision.accepted', {
        name: words.name(visit),
      }),
      {
        tone: isRejected ? 'danger' : 'success',
        action: {
          label: t('desk.decision.view'),
          onPress: () => navigation.navigate('Waiting', { id }),
        },
      },
    );
  });

  return null;
}

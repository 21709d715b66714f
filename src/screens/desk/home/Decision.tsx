import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons';
import { useVisitWords, VisitCard } from '../../../components/visits';
import { useWatchedVisit } from '../../../hooks/desk';
import { useUser } from '../../../hooks/session';
import { useToast } from '../../../hooks/toast';

interface DecisionProps {
  id: string;
  onDone: (id: string) => void;
}

/** Announces how a wait ended. A rejection stays until dismissed: someone has to tell the visitor. */
export function Decision({ id, onDone }: DecisionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    const stack = navigation.getParent()?.getState();
    const { id: openId }: { id?: string } =
      (stack && findFocusedRoute(stack)?.params) ?? {};
    const decision = visit.events.find(({ type }) =>
      ['accepted', 'rejected', 'refused'].includes(type),
    );
    const isNews = !!decision && decision.actor_id !== user.id && openId !== id;
    const isRejected = visit.status === 'rejected';
    if (isNews) {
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
    }
    if (!isNews || !isRejected) {
      onDone(id);
    }
  });

  if (visit?.status !== 'rejected') {
    return null;
  }
  return (
    <VisitCard
      visit={visit}
      onPress={() => navigation.navigate('Waiting', { id })}
      trailing={
        <IconButton
          icon={X}
          color="muted"
          label={`${t('common.dismiss')}: ${words.name(visit)}`}
          onPress={() => onDone(id)}
        />
      }
    />
  );
}

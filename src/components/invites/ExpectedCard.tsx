import type { Visit } from '@anteroom/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAction } from '../../hooks/api';
import { useTextScale } from '../../hooks/layout';
import { useNow } from '../../hooks/time';
import { useFailureToast, useToast } from '../../hooks/toast';
import { failedWith } from '../../services/api';
import { sizes, space } from '../../themes';
import { Button } from '../buttons';
import { VisitCard } from '../visits';
import { useInviteWords } from './useInviteWords';

interface ExpectedCardProps {
  visit: Visit;
  onCheckedIn?: () => void;
}

/** An invited guest at the desk, who can be checked in without their code. */
export function ExpectedCard({ visit, onCheckedIn }: ExpectedCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const showFailure = useFailureToast();
  const words = useInviteWords();
  const isRoomy =
    useWindowDimensions().width > sizes.formWidth * useTextScale();
  const now = useNow();
  const { id } = visit;
  const checkIn = useAction('checkInByHand', {
    onSuccess(arrived) {
      toast(t('invites.expected.done', { name: words.name(arrived) }));
      onCheckedIn?.();
      if (arrived.details_missing) {
        navigation.navigate('MissingDetails', { id: arrived.id });
      }
    },
    onError: error =>
      failedWith(error, 'held')
        ? toast(t('desk.waiting.heldHelp'), { tone: 'warning' })
        : showFailure(error),
  });

  const action = visit.host.active
    ? {
        label: t('invites.expected.checkIn'),
        accessibilityLabel: t('invites.expected.checkInNamed', {
          name: words.name(visit),
        }),
        // A list hands this card on to other visits as it changes.
        busy: checkIn.isPending && checkIn.variables.params.id === id,
        onPress: () => checkIn.mutate({ params: { id } }),
      }
    : {
        label: t('invites.expected.otherHost'),
        onPress: () => navigation.navigate('WalkIn', { fromVisitId: id }),
      };

  const button = !visit.refused && (
    <Button
      compact
      variant="accent"
      style={isRoomy && styles.beside}
      {...action}
    />
  );

  return (
    <VisitCard
      visit={visit}
      tags={[words.tag(visit, now)]}
      trailing={isRoomy && button}
      onPress={() => navigation.navigate('VisitDetail', { id })}
    >
      {!isRoomy && button}
    </VisitCard>
  );
}

const styles = StyleSheet.create({
  beside: { marginHorizontal: space.md },
});

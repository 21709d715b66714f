import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '../../hooks/api';
import { useRollCalls, useRunsRollCalls } from '../../hooks/roll-call';
import { useServices, useWatched } from '../../hooks/services';
import { isRefusal } from '../../services/roll-call';
import { IconButton } from '../buttons';

/** For those who run roll calls or have one that was refused; and for any host, while a guest of theirs is on one. */
export function RollCallButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runsThem = useRunsRollCalls();
  const { inProgress } = useRollCalls();
  const guests = useEndpoint(
    'listGuestsOnRollCall',
    {},
    { enabled: !runsThem },
  );
  const isOn = !!(runsThem ? inProgress : guests.data?.items)?.length;
  const wasRefused = isRefusal(useWatched(useServices().rollCalls.failure));
  const restingColor = wasRefused ? 'warning' : 'muted';

  return (
    (runsThem || isOn || wasRefused) && (
      <IconButton
        icon={Siren}
        color={isOn ? 'danger' : restingColor}
        label={t(isOn ? 'rollCall.inProgress' : 'rollCall.title')}
        onPress={() =>
          navigation.navigate(
            isOn && !runsThem ? 'RollCallGuests' : 'RollCalls',
          )
        }
      />
    )
  );
}

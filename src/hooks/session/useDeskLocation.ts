import { runsDesk, type Location } from '@anteroom/contract';
import { useDispatch } from 'react-redux';
import { preferred, useStored } from '../../redux';
import { useLocations } from './useLocations';
import { useUser } from './useUser';

/** The location whose desk this device is. Undefined while loading, or if the user may run none. */
export function useDeskLocation() {
  const dispatch = useDispatch();
  const user = useUser();
  const { open, query } = useLocations();
  const chosenId = useStored(state => state.preferences.deskLocationId);

  const choices = open.filter(({ id }) => runsDesk(user, id));
  const location: Location | undefined =
    choices.find(({ id }) => id === chosenId) ??
    choices.find(({ id }) => user.location_ids.includes(id)) ??
    choices[0];

  function choose(deskLocationId: string) {
    dispatch(preferred({ deskLocationId }));
  }

  return { location, choices, choose, query };
}

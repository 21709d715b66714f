import { useMemo } from 'react';
import { unsentRollCalls, withSteps } from '../../services/roll-call';
import { useEndpoint } from '../api';
import { useServices, useWatched } from '../services';
import { useLocations, useUser } from '../session';

// Beyond this, an administrator's rosters are read each minute and not at each visit.
const FEW_LOCATIONS = 5;

export function useRunsRollCalls() {
  const { role, fire_warden } = useUser();
  return role !== 'host' || fire_warden;
}

/** The roll calls in hand, as this device knows them, and the rosters from which one can start. */
export function useRollCalls() {
  const { role, full_name: myName } = useUser();
  const enabled = useRunsRollCalls();
  const live = useLocations().open.length <= FEW_LOCATIONS || role !== 'admin';
  const rosters = useEndpoint('listRosters', {}, { enabled, live });
  const open = useEndpoint('listOpenRollCalls', {}, { enabled }).data;
  const steps = useWatched(useServices().rollCalls.steps);

  const inHand = useMemo(() => {
    const known = open?.items ?? [];
    const unsent = unsentRollCalls(
      steps,
      known,
      rosters.data?.items ?? [],
      myName,
    );
    return [...known, ...unsent].map(rollCall =>
      withSteps(rollCall, steps, myName),
    );
  }, [open, rosters.data, steps, myName]);

  return {
    rosters,
    inHand,
    inProgress: inHand.filter(rollCall => !rollCall.ended_at),
    steps,
  };
}

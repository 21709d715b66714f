import { isKnownAs, withSteps } from '../../services/roll-call';
import { useEndpoint } from '../api';
import { useUser } from '../session';
import { useRollCalls } from './useRollCalls';

/** One roll call, in progress or ended, in the shape of a query. */
export function useRollCall(id: string) {
  const { full_name: myName } = useUser();
  const { inHand, steps, rosters } = useRollCalls();
  const current = inHand.find(rollCall => isKnownAs(rollCall, id));
  // A report is not kept on the device, where a purged name would live on.
  const report = useEndpoint(
    'getRollCall',
    { params: { id } },
    { enabled: !current, persist: false },
  );
  const { error, dataUpdatedAt, refetch } = current ? rosters : report;

  return {
    data: current ?? (report.data && withSteps(report.data, steps, myName)),
    error,
    dataUpdatedAt,
    refetch,
  };
}

import type { EndpointName, Input, Reply } from '@anteroom/contract';
import { useMutation } from '@tanstack/react-query';
import { ApiError, type CallOptions } from '../../services/api';
import { useServices } from '../services';

type ActionInput<Name extends EndpointName> = Input<Name> & {
  options?: CallOptions;
};

interface ActionOptions<Name extends EndpointName> {
  onSuccess?(reply: Reply<Name>, input: ActionInput<Name>): unknown;
  onError?(error: ApiError, input: ActionInput<Name>): unknown;
  /** False for a call that changes nothing that a list shows. */
  refresh?: boolean;
}

/** Calls an endpoint that changes something. Offline it fails at once: nothing is ever queued. */
export function useAction<Name extends EndpointName>(
  name: Name,
  { refresh = true, ...callbacks }: ActionOptions<Name> = {},
) {
  const { api, connection, device, queries } = useServices();

  return useMutation<Reply<Name>, ApiError, ActionInput<Name>>({
    async mutationFn(input) {
      if (connection.get() === 'offline') {
        device.network.recheck();
        throw new ApiError('offline');
      }
      return api.call(name, input, input.options);
    },
    // A refusal such as "Already handled" also means that the screen is behind.
    onSettled(_reply, error) {
      if (refresh && error?.code !== 'offline') queries.refreshAll();
    },
    ...callbacks,
  });
}

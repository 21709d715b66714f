import { endpoints } from '@anteroom/contract';
import * as v from 'valibot';
import { ApiError } from '../../services/api';
import { serverAddressSchema } from '../../services/server-address';
import { ignore } from '../../utils/ignore';
import { useSchemaForm } from '../forms';
import { useServices } from '../services';

const schema = v.object({ address: serverAddressSchema });

/** Changes the server, but only to an address at which one answers. */
export function useServerForm(onChanged: () => void) {
  const { server, transport, queries } = useServices();

  return useSchemaForm({
    schema,
    initialValues: { address: server.get() },
    async onSubmit({ address }) {
      const reply = await transport
        .send('getSignInOptions', {}, { serverUrl: address })
        .catch(ignore);
      if (!v.is(endpoints.getSignInOptions.reply, reply)) {
        throw new ApiError('offline', undefined, {
          fields: { address: 'no_server' },
        });
      }
      await server.change(address);
      queries.refreshAll();
      onChanged();
    },
  });
}

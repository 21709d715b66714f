import {
  endpoints,
  type EndpointName,
  type Input,
  type Reply,
} from '@anteroom/contract';
import type { Share, SharedDownload } from '../../device';
import { errorFromDownload, failedWith } from './api-error';
import type { CallOptions, Transport } from './transport';

interface TokenSource {
  accessToken(): Promise<string>;
  renew(refusedToken: string): Promise<string>;
}

export type Api = ReturnType<typeof createApi>;

export function createApi(
  transport: Transport,
  tokens: TokenSource,
  share: Share,
) {
  async function withToken<Result>(
    attempt: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await tokens.accessToken();
    try {
      return await attempt(accessToken);
    } catch (error) {
      if (!failedWith(error, 'unauthenticated')) throw error;
      return attempt(await tokens.renew(accessToken));
    }
  }

  return {
    call<Name extends EndpointName>(
      name: Name,
      input: Input<Name>,
      options: CallOptions = {},
    ): Promise<Reply<Name>> {
      return endpoints[name].access === 'anyone'
        ? transport.send(name, input, options)
        : withToken(accessToken =>
            transport.send(name, input, { ...options, accessToken }),
          );
    },

    /** Has the device fetch an endpoint's file and offer it for sharing. */
    download<Name extends EndpointName>(
      name: Name,
      input: Input<Name>,
      file: Omit<SharedDownload, 'url' | 'headers'>,
    ) {
      return withToken(async accessToken => {
        const request = await transport.describe(name, input, { accessToken });
        return share
          .download({ ...file, ...request })
          .catch((cause: unknown) => {
            throw errorFromDownload(cause);
          });
      });
    },
  };
}

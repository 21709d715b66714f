import { endpoints } from '@anteroom/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useAction, useEndpoint, usePagedEndpoint } from '../../src/hooks/api';
import { useSchemaForm } from '../../src/hooks/forms';
import { ServicesContext } from '../../src/hooks/services';
import type { Services } from '../../src/services';
import { ApiError } from '../../src/services/api';
import { anInvitation, aUser, aVisit } from '../fake-api';
import { afterTest, start } from './support/start';

const lena = aUser();

function renderWith<Result>(services: Services, hook: () => Result) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries.client}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(hook, { wrapper }).result;
}

describe('an action', () => {
  async function startWithInvitation() {
    const started = await start(lena);
    const visit = anInvitation(lena);
    started.api.visits.push(visit);
    const params = { id: visit.id };
    const hooks = renderWith(started.services, () => ({
      status: useEndpoint('getVisit', { params }).data?.invite?.send_status,
      resend: useAction('resendInvite').mutateAsync,
    }));
    await waitFor(() => expect(hooks.current.status).toBe('queued'));
    return {
      ...started,
      hooks,
      resend: () => hooks.current.resend({ params }),
    };
  }

  test('refreshes what is on screen, so a failed send shows, and then its retry', async () => {
    const { api, hooks, resend } = await startWithInvitation();
    for (const status of ['failed', 'sent']) {
      api.mailServer.isUp = status === 'sent';
      await act(resend);
      await waitFor(() => expect(hooks.current.status).toBe(status));
    }
  });

  test('is refused offline, and not sent later', async () => {
    const { api, device, services, resend } = await startWithInvitation();
    afterTest(services.connection.watch());
    device.reachable.set(false);
    await act(() =>
      expect(resend()).rejects.toMatchObject({ code: 'offline' }),
    );
    device.reachable.set(true);
    await act(resend);
    expect(api.callsTo('resendInvite')).toHaveLength(1);
  });
});

describe('a paged list', () => {
  async function startList(whole: boolean) {
    const { api, services } = await start(lena);
    const visits = [aVisit(lena), aVisit(lena), aVisit(lena)];
    api.on('listVisits', ({ query }) => {
      const next = Number(query.cursor ?? 0) + 1;
      return {
        items: visits.slice(next - 1, next),
        next_cursor: next < visits.length ? String(next) : null,
      };
    });
    return renderWith(services, () =>
      usePagedEndpoint('listVisits', { query: {} }, { whole }),
    );
  }

  test('loads a page at a time', async () => {
    const list = await startList(false);
    await waitFor(() => expect(list.current.data).toHaveLength(1));
    act(list.current.loadMore);
    await waitFor(() =>
      expect(list.current).toMatchObject({
        data: { length: 2 },
        isFetching: false,
      }),
    );
  });

  test('can load them all', async () => {
    const list = await startList(true);
    await waitFor(() => expect(list.current.data).toHaveLength(3));
  });
});

describe('a form', () => {
  function renderForm(
    onSubmit: (body: unknown) => unknown,
    phone = '020 123-4567',
  ) {
    return renderHook(() =>
      useSchemaForm({
        schema: endpoints.updateMe.body,
        initialValues: { full_name: ' Lena ', phone },
        onSubmit,
      }),
    ).result;
  }

  test("is blocked by the contract's rules, and says why beside the field", async () => {
    const onSubmit = jest.fn();
    const form = renderForm(onSubmit, '12');
    expect(form.current.errorAt('phone')).toBeUndefined();
    await act(form.current.submit);
    expect(form.current.errorAt('phone')).toMatch('7 to 15 digits');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('submitted twice, sends the cleaned values once', async () => {
    const onSubmit = jest.fn();
    const form = renderForm(onSubmit);
    await act(() =>
      Promise.all([form.current.submit(), form.current.submit()]),
    );
    expect(onSubmit.mock.calls.map(([body]) => body)).toEqual([
      { full_name: 'Lena', phone: '0201234567' },
    ]);
  });

  test("shows the server's problem beside its field, until that is changed", async () => {
    const form = renderForm(() =>
      Promise.reject(
        new ApiError('invalid_input', 400, {
          fields: { full_name: 'too_long:3' },
        }),
      ),
    );
    await act(form.current.submit);
    expect([form.current.errorAt('full_name'), form.current.failure]).toEqual([
      'Use at most 3 characters',
      undefined,
    ]);
    act(() => form.current.setValue('full_name', 'Le'));
    expect(form.current.errorAt('full_name')).toBeUndefined();
  });

  test('shows any other failure as a whole, and keeps what was typed', async () => {
    const form = renderForm(() => Promise.reject(new ApiError('timeout')));
    await act(form.current.submit);
    expect(form.current).toMatchObject({
      failure: expect.stringContaining('too long'),
      values: { full_name: ' Lena ' },
      isSubmitting: false,
    });
  });
});

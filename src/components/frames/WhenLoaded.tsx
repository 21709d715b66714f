import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { InnerHeader } from '../headers';
import { Screen } from '../layout';
import { QueryState } from '../queries';

interface WhenLoadedProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Stands in for a whole screen that can't be drawn without its data. */
export function WhenLoaded<Data>({
  title,
  query,
  children,
}: WhenLoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<InnerHeader title={title} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

import { addDays, localDate, type Endpoint } from '@anteroom/contract';
import * as v from 'valibot';

/** As much of a valibot schema's inside as an example needs. */
interface Shape extends v.GenericSchema {
  entries?: Record<string, Shape>;
  pipe?: Shape[];
  item?: Shape;
  wrapped?: Shape;
  options?: unknown[];
  literal?: unknown;
}

/** The id to give a property or parameter of this name. */
export type IdFor = (name: string) => string;

const tomorrow = addDays(localDate(new Date(), 'UTC'), 1);
const PLAIN = [
  'Example words',
  'example@probe.example',
  '+15550100123',
  tomorrow,
  '09:00',
  'Europe/Paris',
  'ACDEFG',
  new Date().toISOString(),
  30,
  false,
  {},
];

function candidates(schema: Shape, name: string, idFor: IdFor): unknown[] {
  const example = (inner: Shape, key = name) =>
    candidates(inner, key, idFor).find(value => v.is(inner, value));
  if (schema.pipe) {
    const last = schema.pipe.findLast(step => step.kind === 'schema');
    return candidates(last!, name, idFor);
  }
  if (schema.entries) {
    const entries = Object.entries(schema.entries);
    const required = entries.filter(([, entry]) => !v.is(entry, undefined));
    return [entries, required].map(some =>
      Object.fromEntries(
        some.map(([key, entry]) => [key, example(entry, key)]),
      ),
    );
  }
  if (name === 'cursor') return [undefined];
  if (schema.wrapped) return [example(schema.wrapped)];
  if (schema.item) {
    const item = example(schema.item) ?? null;
    const other: unknown = JSON.parse(
      JSON.stringify(item).replace('@', '.other@'),
    );
    return [schema.item.options ?? [item], [item], [item, other]];
  }
  if (schema.options) {
    return schema.options.map(option =>
      typeof option === 'object' ? example(option as Shape) : option,
    );
  }
  return [
    schema.literal,
    name === 'end' ? '10:00' : undefined,
    ...PLAIN,
    idFor(name),
  ];
}

export const PARTS = ['params', 'query', 'body'] as const;

/** A request that an endpoint's schemas accept, made from those schemas alone. */
export function exampleRequest(endpoint: Endpoint, idFor: IdFor) {
  const request: Partial<
    Record<(typeof PARTS)[number], Record<string, string>>
  > = {};
  for (const part of PARTS) {
    const schema = endpoint[part];
    if (!schema) continue;
    const example = candidates(schema, part, idFor).find(value =>
      v.is(schema, value),
    );
    if (!example)
      throw new Error(`No example fits the ${part} of ${endpoint.path}`);
    request[part] = example as Record<string, string>;
  }
  return request;
}

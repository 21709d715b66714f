import {
  endpoints,
  errors,
  successStatus,
  type Endpoint,
} from '@anteroom/contract';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';
import { version } from '../../../package.json';

// Trimming and our own checks have no JSON Schema, and are left out of it.
const describe = (schema: GenericSchema) =>
  toJsonSchema(schema, { target: 'openapi-3.0', errorMode: 'ignore' });

const json = (schema: object) => ({ 'application/json': { schema } });
const FILE = { type: 'string', format: 'binary' };

const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(errors) },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    visit_id: { type: 'string', format: 'uuid' },
    values: { type: 'object' },
  },
};

function parameters(place: 'path' | 'query', schema?: GenericSchema) {
  const { properties = {}, required = [] } = schema ? describe(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestContent({ body, upload }: Endpoint) {
  if (!upload) return body && json(describe(body));
  const schema = { type: 'object', properties: { file: FILE } };
  return { 'multipart/form-data': { schema } };
}

function operation(name: string, endpoint: Endpoint) {
  const { access, reply } = endpoint;
  const content = requestContent(endpoint);
  return {
    operationId: name,
    summary: endpoint.summary,
    description:
      typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}.`,
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    parameters: [
      ...parameters('path', endpoint.params),
      ...parameters('query', endpoint.query),
    ],
    requestBody: content && { content },
    responses: {
      [successStatus(endpoint)]: {
        description: 'Done',
        content:
          reply === 'file'
            ? { '*/*': { schema: FILE } }
            : reply && json(describe(reply)),
      },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    (paths[endpoint.path] ??= {})[endpoint.method.toLowerCase()] = operation(
      name,
      endpoint,
    );
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Anteroom', version },
    paths,
    components: {
      responses: { Refused: { description: 'Refused', content: json(ERROR) } },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

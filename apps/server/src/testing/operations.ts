import fc from 'fast-check';
import type { Client } from './client';
import { inputFor, type Fillings, type JsonSchema } from './generated-input';

interface Described {
  security: unknown[];
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

export interface Call {
  method: string;
  url: string;
  body?: string;
}

/** A route of the OpenAPI document. */
export interface Operation {
  method: string;
  path: string;
  isPrivate: boolean;
  takesInput: boolean;
  /** Whether its path holds a record's id. */
  namesRecord: boolean;
  calls(fillings: Fillings, spoilt: boolean): fc.Arbitrary<Call>;
}

/** Through a buffer, which mends the half characters that no URL can hold. */
const inUrl = (value: unknown): string =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString(),
  );

function toOperation(
  method: string,
  path: string,
  { security, parameters = [], requestBody }: Described,
): Operation {
  const schema = requestBody?.content['application/json'].schema;
  function calls(fillings: Fillings, spoilt: boolean): fc.Arbitrary<Call> {
    const values = fc.record(
      Object.fromEntries(parameters.map(({ name, schema }) => [name, inputFor(schema, fillings, spoilt)])),
      { requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name) },
    );
    const bodies = schema ? inputFor(schema, fillings, spoilt) : fc.constant(undefined);
    return fc.tuple(values, bodies).map(([given, body]) => {
      const query = parameters
        .filter((parameter) => parameter.in === 'query' && parameter.name in given)
        .map(({ name }) => `${name}=${inUrl(given[name])}`);
      const filled = path.replace(/{(\w+)}/g, (_, name: string) => inUrl(given[name]));
      return { method, url: `${filled}?${query.join('&')}`, body: JSON.stringify(body) };
    });
  }
  return {
    ...{ method, path, calls },
    isPrivate: security.length > 0,
    takesInput: Boolean(schema) || parameters.length > 0,
    namesRecord: parameters.some(
      (parameter) => parameter.in === 'path' && parameter.schema.format === 'uuid',
    ),
  };
}

export async function operationsOf(guest: Client): Promise<Operation[]> {
  const paths: Record<string, Record<string, Described>> = (await guest.get('/openapi.json')).body.paths;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, described]) => toOperation(method.toUpperCase(), path, described)),
  );
}

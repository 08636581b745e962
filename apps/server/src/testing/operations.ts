import fc from 'fast-check';
import type { Client } from './client';
import { spoilt, validInput, type Fillings, type JsonSchema } from './generated-input';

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
  /** With `spoil`, two calls in three have one bad part. */
  calls(fillings: Fillings, spoil: boolean): fc.Arbitrary<Call>;
}

const BODY = 'the body';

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
  const input: JsonSchema = {
    type: 'object',
    properties: {
      ...Object.fromEntries(parameters.map((parameter) => [parameter.name, parameter.schema])),
      ...(schema && { [BODY]: schema }),
    },
    required: [BODY, ...parameters.filter(({ required }) => required).map(({ name }) => name)],
  };
  function toCall(given: Record<string, unknown>): Call {
    const query = parameters
      .filter((parameter) => parameter.in === 'query' && given[parameter.name] !== undefined)
      .map(({ name }) => `${name}=${inUrl(given[name])}`);
    const filled = path.replace(/{(\w+)}/g, (_, name: string) => inUrl(given[name]));
    return { method, url: `${filled}?${query.join('&')}`, body: JSON.stringify(given[BODY]) };
  }
  const takesInput = Boolean(schema) || parameters.length > 0;
  const calls: Operation['calls'] = (fillings, spoil) =>
    validInput(input, fillings)
      .chain((valid) =>
        spoil && takesInput ? fc.oneof(fc.constant(valid), spoilt(valid), spoilt(valid)) : fc.constant(valid),
      )
      .map((given) => toCall(given as Record<string, unknown>));
  return {
    ...{ method, path, calls, takesInput },
    isPrivate: security.length > 0,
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

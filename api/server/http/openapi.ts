import { STATUS_CODES } from 'node:http';
import { errorAnswerSchema } from '@tidecall/core/error-schema';
import { ERROR_STATUS, type ErrorCode } from '@tidecall/core/errors';
import { toJsonSchema, type ConversionConfig } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import { ERROR_MESSAGES } from './api-error';
import type { Operation, ParametersSchema } from './operation';

interface ResponseDescription {
  description: string;
  content?: Record<string, { schema: object }>;
}

// JSON Schema measures a string in code points, but the converter does not map these actions.
const LENGTH_KEYWORDS: Record<string, string> = {
  min_code_points: 'minLength',
  max_code_points: 'maxLength',
};

const CONVERSION_CONFIG: ConversionConfig = {
  target: 'draft-2020-12',
  // Custom checks and transformations have no JSON Schema equivalent.
  errorMode: 'ignore',
  overrideAction({ valibotAction, jsonSchema }) {
    const keyword = LENGTH_KEYWORDS[valibotAction.type];
    return keyword && 'requirement' in valibotAction
      ? { ...jsonSchema, [keyword]: valibotAction.requirement }
      : undefined;
  },
};

const ERROR_CONTENT = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };

function describeSchema(schema: v.GenericSchema) {
  return { ...toJsonSchema(schema, CONVERSION_CONFIG), $schema: undefined };
}

function describeContent(schema: v.GenericSchema, mediaType = 'application/json') {
  return { [mediaType]: { schema: describeSchema(schema) } };
}

function describeParameters(location: 'path' | 'query' | 'header', parameters?: ParametersSchema) {
  if (!parameters) return [];
  const { required = [] } = describeSchema(parameters);
  return Object.entries(parameters.entries).map(([name, entry]) => {
    const { description, ...schema } = describeSchema(entry);
    return { name, in: location, required: required.includes(name), description, schema };
  });
}

function listErrorCodes({
  access,
  params,
  query,
  json,
  rawBody,
  errors = [],
}: Operation): ErrorCode[] {
  const codes = [...errors];
  if (access !== 'anyone') codes.push('not_signed_in');
  if (access === 'reviewer') codes.push('not_allowed');
  if (params) codes.push('not_found');
  if (json || rawBody) codes.push('malformed_request', 'too_large');
  if (json || rawBody || params || query) codes.push('validation_failed');
  return codes;
}

function describeResponses(operation: Operation): Record<string, ResponseDescription> {
  const responses: Record<string, ResponseDescription> = {};
  for (const [status, body] of Object.entries(operation.responses)) {
    const content =
      typeof body === 'string' ? { [body]: { schema: {} } } : body && describeContent(body);
    responses[status] = { description: STATUS_CODES[status] ?? '', ...(content && { content }) };
  }
  for (const code of listErrorCodes(operation)) {
    const status = ERROR_STATUS[code];
    const lines = [responses[status]?.description ?? [], `\`${code}\`: ${ERROR_MESSAGES[code]}`];
    responses[status] = { description: lines.flat().join('\n\n'), content: ERROR_CONTENT };
  }
  return responses;
}

function describeOperation(operation: Operation) {
  const { path, summary, access, params, query, headers, json, rawBody } = operation;
  const content = json
    ? describeContent(json)
    : rawBody && describeContent(rawBody.schema, rawBody.mediaType);
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    security: access === 'anyone' ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters('path', params),
      ...describeParameters('query', query),
      ...describeParameters('header', headers),
    ],
    requestBody: content && { required: true, content },
    responses: describeResponses(operation),
  };
}

export function buildOpenApiDocument(operations: Operation[]) {
  const paths: Record<string, object> = {};
  for (const operation of operations) {
    const { path, method } = operation;
    paths[path] = { ...paths[path], [method]: describeOperation(operation) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Tidecall API', version: '1' },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: describeSchema(errorAnswerSchema) },
    },
    paths,
  };
}

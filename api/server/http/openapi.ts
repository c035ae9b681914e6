import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorAnswerSchema } from '@tidecall/core/error-schema';
import { ERROR_STATUS, type ErrorCode } from '@tidecall/core/errors';
import type { z } from 'zod';
import { ERROR_MESSAGES } from './api-error';
import type { Operation } from './operation';

const describeJson = (schema: z.ZodType) => ({ 'application/json': { schema } });
const ERROR_CONTENT = describeJson(errorAnswerSchema.meta({ id: 'Error' }));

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

function describeResponses(operation: Operation): Record<string, ResponseConfig> {
  const responses: Record<string, ResponseConfig> = {};
  for (const [status, body] of Object.entries(operation.responses)) {
    const content =
      typeof body === 'string' ? { [body]: { schema: {} } } : body && describeJson(body);
    responses[status] = { description: STATUS_CODES[status] ?? '', ...(content && { content }) };
  }
  for (const code of listErrorCodes(operation)) {
    const status = ERROR_STATUS[code];
    const lines = [responses[status]?.description ?? [], `\`${code}\`: ${ERROR_MESSAGES[code]}`];
    responses[status] = { description: lines.flat().join('\n\n'), content: ERROR_CONTENT };
  }
  return responses;
}

export function buildOpenApiDocument(operations: Operation[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const operation of operations) {
    const { method, path, summary, access, params, query, headers, json, rawBody } = operation;
    const content = json
      ? describeJson(json)
      : rawBody && { [rawBody.mediaType]: { schema: rawBody.schema } };
    registry.registerPath({
      method,
      path,
      summary,
      tags: path.split('/').slice(1, 2),
      security: access === 'anyone' ? [] : [{ accessToken: [] }],
      request: { params, query, headers, body: content && { required: true, content } },
      responses: describeResponses(operation),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tidecall API', version: '1' },
  });
}

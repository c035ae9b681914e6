import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorAnswerSchema } from '@tidecall/core/error-schema';
import { ERROR_STATUS, type ErrorCode } from '@tidecall/core/errors';
import type { z } from 'zod';
import { ERROR_MESSAGES } from '../http/api-error';
import { OPERATIONS, type Operation } from './operations';

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });
const ERROR_CONTENT = asJson(errorAnswerSchema.meta({ id: 'Error' }));

function refusalsOf({ access, params, query, json, form, refusals = [] }: Operation): ErrorCode[] {
  const codes = [...refusals];
  if (access !== 'anyone') codes.push('not_signed_in');
  if (access === 'reviewer') codes.push('not_allowed');
  if (params) codes.push('not_found');
  if (json || form) codes.push('malformed_request', 'too_large');
  if (json || form || params || query) codes.push('validation_failed');
  return codes;
}

function responsesOf(operation: Operation): Record<string, ResponseConfig> {
  const responses: Record<string, ResponseConfig> = {};
  for (const [status, body] of Object.entries(operation.answers)) {
    const content = typeof body === 'string' ? { [body]: { schema: {} } } : body && asJson(body);
    responses[status] = { description: STATUS_CODES[status] ?? '', ...(content && { content }) };
  }
  for (const code of refusalsOf(operation)) {
    const status = ERROR_STATUS[code];
    const lines = [responses[status]?.description ?? [], `\`${code}\`: ${ERROR_MESSAGES[code]}`];
    responses[status] = { description: lines.flat().join('\n\n'), content: ERROR_CONTENT };
  }
  return responses;
}

export function openApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const operation of OPERATIONS) {
    const { method, path, summary, access, params, query, json, form } = operation;
    const content = json ? asJson(json) : form && { 'multipart/form-data': { schema: form } };
    registry.registerPath({
      method,
      path,
      summary,
      tags: path.split('/').slice(1, 2),
      security: access === 'anyone' ? [] : [{ accessToken: [] }],
      request: { params, query, body: content && { required: true, content } },
      responses: responsesOf(operation),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Tidecall API', version: '1' },
  });
}

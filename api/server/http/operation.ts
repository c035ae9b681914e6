import type { ErrorCode } from '@tidecall/core/errors';
import { Router, type Request, type Response } from 'express';
import type * as v from 'valibot';
import type { ServerContext } from '../context';
import { authenticate, requireReviewer, type Caller } from '../middleware/authenticate';
import { parseInput } from './api-error';

type Access = 'anyone' | 'signed in' | 'reviewer';

export type ParametersSchema = v.GenericSchema<unknown, object> & { entries: v.ObjectEntries };

interface Input<Level extends Access, Params, Query, Body> {
  context: ServerContext;
  caller: Level extends 'anyone' ? undefined : Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

/** One row of the operations table. */
export interface Operation<
  Level extends Access = Access,
  Params extends ParametersSchema = ParametersSchema,
  Query extends ParametersSchema = ParametersSchema,
  Body extends v.GenericSchema = v.GenericSchema,
> {
  method: 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete' | 'options';
  /** In OpenAPI's form: `/reports/{id}`. */
  path: string;
  summary: string;
  access: Level;
  /** Also accepts the long-lived token of the system's background uploads, as a reporter. */
  acceptsBackgroundToken?: boolean;
  params?: Params;
  query?: Query;
  json?: Body;
  /** A body that `handle` reads itself. `schema` only documents it. */
  rawBody?: { mediaType: string; schema: v.GenericSchema };
  /** Request headers that `handle` reads itself. The schema only documents them. */
  headers?: ParametersSchema;
  /** By status: a JSON schema, a media type, or null for no body. */
  responses: Record<number, v.GenericSchema | string | null>;
  /** Beyond those that follow from `access` and the input schemas. */
  errors?: ErrorCode[];
  /** Runs once access is checked and the input is parsed. It writes the response. */
  handle(
    input: Input<Level, v.InferOutput<Params>, v.InferOutput<Query>, v.InferOutput<Body>>,
  ): unknown;
}

/** Infers the types that `handle` is given from the rest of the row. */
export function defineOperation<
  Level extends Access,
  Params extends ParametersSchema,
  Query extends ParametersSchema,
  Body extends v.GenericSchema,
>(operation: Operation<Level, Params, Query, Body>): Operation {
  return operation;
}

async function authorise(context: ServerContext, operation: Operation, request: Request) {
  if (operation.access === 'anyone') return undefined;
  const caller = await authenticate(context, request, operation);
  return operation.access === 'reviewer' ? requireReviewer(caller) : caller;
}

export function createOperationsRouter(context: ServerContext, operations: Operation[]): Router {
  const router = Router();
  for (const operation of operations) {
    const path = operation.path.replace(/{(\w+)}/g, ':$1');
    router[operation.method](path, async (request, response) => {
      await operation.handle({
        context,
        caller: await authorise(context, operation, request),
        params: operation.params ? parseInput(operation.params, request.params) : {},
        query: operation.query ? parseInput(operation.query, request.query) : {},
        body: operation.json && parseInput(operation.json, request.body),
        request,
        response,
      });
    });
  }
  return router;
}

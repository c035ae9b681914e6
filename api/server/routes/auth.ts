import {
  credentialsSchema,
  passwordResetSchema,
  refreshTokenSchema,
  registrationSchema,
  resetRequestSchema,
} from '@tidecall/core/accounts/schemas';
import { Router } from 'express';
import { requestReset, resetPassword } from '../accounts/password-reset';
import { endSession, refreshSession } from '../accounts/sessions';
import { logIn, register } from '../accounts/sign-in';
import type { ServerContext } from '../context';
import { parse } from '../http/api-error';
import { callerAddress } from '../http/caller-address';

export function authRouter(context: ServerContext): Router {
  return Router()
    .post('/auth/register', async (request, response) => {
      const registration = parse(registrationSchema, request.body);
      response.status(201).json(await register(context, registration, callerAddress(request)));
    })
    .post('/auth/login', async (request, response) => {
      const credentials = parse(credentialsSchema, request.body);
      response.json(await logIn(context, credentials, callerAddress(request)));
    })
    .post('/auth/refresh', async (request, response) => {
      const { refreshToken } = parse(refreshTokenSchema, request.body);
      response.json(await refreshSession(context, refreshToken));
    })
    .post('/auth/logout', async (request, response) => {
      await endSession(context, parse(refreshTokenSchema, request.body).refreshToken);
      response.status(204).end();
    })
    .post('/auth/forgot-password', async (request, response) => {
      const { login } = parse(resetRequestSchema, request.body);
      await requestReset(context, login, callerAddress(request));
      response.status(204).end();
    })
    .post('/auth/reset-password', async (request, response) => {
      const reset = parse(passwordResetSchema, request.body);
      response.json(await resetPassword(context, reset, callerAddress(request)));
    });
}

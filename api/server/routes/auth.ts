import {
  credentialsSchema,
  passwordResetSchema,
  refreshTokenSchema,
  registrationSchema,
  resetRequestSchema,
  signInSchema,
} from '@tidecall/core/accounts/schemas';
import { requestReset, resetPassword } from '../accounts/password-reset';
import { endSession, refreshSession } from '../accounts/sessions';
import { logIn, register } from '../accounts/sign-in';
import { callerAddress } from '../http/caller-address';
import { defineOperation } from '../http/operation';

export const AUTH_OPERATIONS = [
  defineOperation({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account, or sign in if it has this login and password',
    access: 'anyone',
    json: registrationSchema,
    responses: { 201: signInSchema },
    errors: ['login_taken', 'rate_limited'],
    async handle({ context, body, request, response }) {
      response.status(201).json(await register(context, body, callerAddress(request)));
    },
  }),
  defineOperation({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    json: credentialsSchema,
    responses: { 200: signInSchema },
    errors: ['wrong_credentials', 'rate_limited'],
    async handle({ context, body, request, response }) {
      response.json(await logIn(context, body, callerAddress(request)));
    },
  }),
  defineOperation({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get new tokens',
    access: 'anyone',
    json: refreshTokenSchema,
    responses: { 200: signInSchema },
    errors: ['not_signed_in', 'account_deleted'],
    async handle({ context, body, response }) {
      response.json(await refreshSession(context, body.refreshToken));
    },
  }),
  defineOperation({
    method: 'post',
    path: '/auth/logout',
    summary: 'End a session and delete its push token',
    access: 'anyone',
    json: refreshTokenSchema,
    responses: { 204: null },
    async handle({ context, body, response }) {
      await endSession(context, body.refreshToken);
      response.status(204).end();
    },
  }),
  defineOperation({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if the login has an e-mail',
    access: 'anyone',
    json: resetRequestSchema,
    responses: { 204: null },
    errors: ['rate_limited'],
    async handle({ context, body, request, response }) {
      await requestReset(context, body.login, callerAddress(request));
      response.status(204).end();
    },
  }),
  defineOperation({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password, and end all other sessions',
    access: 'anyone',
    json: passwordResetSchema,
    responses: { 200: signInSchema },
    errors: ['rate_limited'],
    async handle({ context, body, request, response }) {
      response.json(await resetPassword(context, body, callerAddress(request)));
    },
  }),
];

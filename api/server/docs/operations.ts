import * as accounts from '@tidecall/core/accounts/schemas';
import { contentChangesSchema, contentQuerySchema } from '@tidecall/core/content/schemas';
import type { ErrorCode } from '@tidecall/core/errors';
import * as answers from '@tidecall/core/reports/answer-schemas';
import * as requests from '@tidecall/core/reports/request-schemas';
import { z } from 'zod';

export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  access: 'anyone' | 'signed in' | 'reviewer';
  params?: z.ZodObject;
  query?: z.ZodObject;
  json?: z.ZodType;
  form?: z.ZodObject;
  /** By status: a JSON schema, a media type, or null for no body. */
  answers: Record<number, z.ZodType | string | null>;
  /** Beyond those that follow from its access and its input. */
  refusals?: ErrorCode[];
}

export const OPERATIONS: Operation[] = [
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account, or sign in if it has this login and password',
    access: 'anyone',
    json: accounts.registrationSchema,
    answers: { 201: accounts.signInSchema },
    refusals: ['login_taken', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    json: accounts.credentialsSchema,
    answers: { 200: accounts.signInSchema },
    refusals: ['wrong_credentials', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get new tokens',
    access: 'anyone',
    json: accounts.refreshTokenSchema,
    answers: { 200: accounts.signInSchema },
    refusals: ['not_signed_in'],
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End a sign-in and forget its push token',
    access: 'anyone',
    json: accounts.refreshTokenSchema,
    answers: { 204: null },
  },
  {
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if the login has an e-mail',
    access: 'anyone',
    json: accounts.resetRequestSchema,
    answers: { 204: null },
    refusals: ['rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Choose a new password, and end all other sign-ins',
    access: 'anyone',
    json: accounts.passwordResetSchema,
    answers: { 200: accounts.signInSchema },
    refusals: ['rate_limited'],
  },
  {
    method: 'get',
    path: '/me',
    summary: 'Read the profile',
    access: 'signed in',
    answers: { 200: accounts.profileSchema },
  },
  {
    method: 'put',
    path: '/me',
    summary: 'Change the fields given',
    access: 'signed in',
    json: accounts.profileChangeSchema,
    answers: { 200: accounts.profileSchema },
    refusals: ['login_taken'],
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its data',
    access: 'signed in',
    answers: { 204: null },
  },
  {
    method: 'put',
    path: '/me/device',
    summary: 'Register a push token',
    access: 'signed in',
    json: accounts.pushDeviceSchema,
    answers: { 204: null },
  },
  {
    method: 'post',
    path: '/reports',
    summary: 'Store a report or a higher revision of it, ahead of its photos',
    access: 'signed in',
    json: requests.submissionSchema,
    answers: { 200: answers.reportSchema, 201: answers.reportSchema },
    refusals: ['not_found', 'already_acknowledged', 'report_deleted', 'rate_limited'],
  },
  {
    method: 'get',
    path: '/reports',
    summary: 'List your own reports, or as a reviewer all of them, newest first',
    access: 'signed in',
    query: requests.reportQuerySchema,
    answers: { 200: answers.reportPageSchema },
    refusals: ['not_allowed'],
  },
  {
    method: 'get',
    path: '/reports/{id}',
    summary: 'Read a report',
    access: 'signed in',
    params: requests.reportPathSchema,
    answers: { 200: answers.reportSchema },
  },
  {
    method: 'delete',
    path: '/reports/{id}',
    summary: 'Erase your report, or anonymise it once acknowledged',
    access: 'signed in',
    params: requests.reportPathSchema,
    answers: { 204: null },
    refusals: ['rate_limited'],
  },
  {
    method: 'post',
    path: '/reports/{id}/state',
    summary: 'Move a report to its next state',
    access: 'reviewer',
    params: requests.reportPathSchema,
    json: requests.stateMoveSchema,
    answers: { 200: answers.reportSchema },
    refusals: ['state_out_of_date'],
  },
  {
    method: 'post',
    path: '/reports/{id}/photos',
    summary: 'Upload a listed photo, or its preview, as a JPEG',
    access: 'signed in',
    params: requests.reportPathSchema,
    form: requests.photoUploadSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
    answers: { 200: answers.storedPhotoSchema },
    refusals: ['photo_not_listed', 'report_deleted', 'rate_limited'],
  },
  {
    method: 'get',
    path: '/reports/{id}/photos/{photoId}',
    summary: 'Get the best stamped copy so far',
    access: 'signed in',
    params: requests.photoPathSchema,
    query: requests.photoQuerySchema,
    answers: { 200: 'image/jpeg', 304: null },
  },
  {
    method: 'get',
    path: '/export/reports.csv',
    summary: 'Export reports in Darwin Core terms',
    access: 'reviewer',
    query: requests.reportFilterSchema,
    answers: { 200: 'text/csv' },
  },
  {
    method: 'get',
    path: '/content',
    summary: 'Get the species, tips and hotlines that changed since a cursor',
    access: 'anyone',
    query: contentQuerySchema,
    answers: { 200: contentChangesSchema },
  },
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'anyone',
    answers: { 200: z.object({ ok: z.literal(true) }) },
    refusals: ['unavailable'],
  },
];

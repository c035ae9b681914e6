import {
  profileChangeSchema,
  profileSchema,
  pushDeviceSchema,
} from '@tidecall/core/accounts/schemas';
import { changeProfile } from '../accounts/change-profile';
import { deleteAccount } from '../accounts/delete-account';
import { registerDevice } from '../accounts/devices';
import { readProfile } from '../accounts/profile';
import { callerAddress } from '../http/caller-address';
import { defineOperation } from '../http/operation';

export const ME_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/me',
    summary: 'Read the profile',
    access: 'signed in',
    responses: { 200: profileSchema },
    async handle({ context, caller, response }) {
      response.json(await readProfile(context.db, caller.userId));
    },
  }),
  defineOperation({
    method: 'put',
    path: '/me',
    summary: 'Change the fields given',
    access: 'signed in',
    json: profileChangeSchema,
    responses: { 200: profileSchema },
    errors: ['login_taken', 'rate_limited'],
    async handle({ context, caller, body, request, response }) {
      response.json(await changeProfile(context, caller.userId, body, callerAddress(request)));
    },
  }),
  defineOperation({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its data',
    access: 'signed in',
    responses: { 204: null },
    async handle({ context, caller, response }) {
      await deleteAccount(context, caller.userId);
      response.status(204).end();
    },
  }),
  defineOperation({
    method: 'put',
    path: '/me/device',
    summary: 'Register a push token',
    access: 'signed in',
    json: pushDeviceSchema,
    responses: { 204: null },
    async handle({ context, caller, body, response }) {
      await registerDevice(context.db, caller, body);
      response.status(204).end();
    },
  }),
];
